import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { Column } from '../Layout';
import { Text } from '../Text';
import { DISABLED_OPACITY, Touchable } from '../Touchable';

type ToggleRowProps = {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
};

const THUMB_TRAVEL = 20;

export function ToggleRow({
  label,
  hint,
  value,
  onChange,
  disabled,
}: ToggleRowProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      dimsWhenDisabled={false}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column gap="none" grow>
        <Text variant="bodyStrong">{label}</Text>
        {hint ? <Text variant="metadata">{hint}</Text> : null}
      </Column>
      <View style={[styles.track, value && styles.activeTrack, disabled && styles.dimmed]}>
        <Animated.View
          style={[
            styles.thumb,
            {
              transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
              transitionProperty: 'transform',
              transitionDuration: isMotionReduced ? 0 : 150,
            },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.inputBorder },
  activeTrack: { backgroundColor: colors.success },
  dimmed: { opacity: DISABLED_OPACITY },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.surface },
});
