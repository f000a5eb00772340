import type { ReactElement } from 'react';

import { Sheet } from '.';
import { Icon, type IconName } from '../Icon';
import { Column } from '../Layout';
import { ListRow } from '../ListRow';

export type Option<Value> = { value: Value; label: string; hint?: string; icon?: IconName };

type OptionSheetProps<Value> = {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onSelect(value: NoInfer<Value>): void;
  onClose(): void;
};

/** Picks one of a short list, and closes. */
export function OptionSheet<Value extends string | null>(
  props: OptionSheetProps<Value>,
): ReactElement {
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <Column gap="none">
        {props.options.map(({ value, label, hint, icon }) => (
          <ListRow
            key={value}
            title={label}
            subtitle={hint}
            icon={icon}
            isChecked={value === props.value}
            trailing={value === props.value ? <Icon name="check" color="primary" /> : null}
            onPress={() => {
              props.onClose();
              props.onSelect(value);
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
