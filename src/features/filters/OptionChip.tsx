import { type ReactElement, useState } from 'react';

import { Chip, type IconName, type Option, OptionSheet } from '@/components';

type OptionChipProps<Value> = {
  label: string;
  icon: IconName;
  options: Option<Value>[];
  value?: Value;
  onChange(value?: Value): void;
};

/** A press lists `options`, or clears `value` if it is set. With no choice to offer, it is hidden. */
export function OptionChip<Value extends string>(
  props: OptionChipProps<Value>,
): ReactElement | null {
  const { label, icon, options, value, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  if (options.length < 2 && !value) return null;
  return (
    <>
      <Chip
        label={options.find((option) => option.value === value)?.label ?? label}
        icon={value ? 'x' : icon}
        isSelected={Boolean(value)}
        onPress={() => (value ? onChange(undefined) : setIsOpen(true))}
      />
      {isOpen && (
        <OptionSheet<Value | null>
          title={label}
          options={options}
          value={null}
          onSelect={(selected) => onChange(selected ?? undefined)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
