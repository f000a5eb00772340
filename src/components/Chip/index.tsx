import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type ChipProps = { label: string; icon?: IconName; isSelected: boolean; onPress(): void };

export function Chip({ label, icon, isSelected, onPress }: ChipProps): ReactElement {
  const color = isSelected ? 'onColor' : 'textPrimary';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Scrolls sideways through the page's padding, to the edge of the screen. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** One of a few equal choices, such as a tender or a quick amount. */
export function ChoiceTile({ label, icon, isSelected, onPress }: ChipProps): ReactElement {
  const color = isSelected ? 'onColor' : 'textPrimary';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, icon && styles.tileWithIcon, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={22} color={color} />}
      <Text variant="metadataStrong" color={color} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const outlined = {
  minHeight: sizes.touchTarget,
  alignItems: 'center',
  justifyContent: 'center',
  borderWidth: 1,
  borderColor: colors.divider,
  backgroundColor: colors.surface,
} as const;

const styles = StyleSheet.create({
  chip: {
    ...outlined,
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  tile: {
    ...outlined,
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.control,
  },
  tileWithIcon: { flexBasis: 0, minHeight: 68 },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.md },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
