import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ColorName, colors, radii, shadows, sizes, spacing } from '@/constants/theme';
import { useIsOnline } from '@/stores/connectionStore';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type Palette = { background: ColorName; foreground: ColorName; border?: ColorName };

const PALETTES = {
  primary: { background: 'primary', foreground: 'onColor' },
  secondary: { background: 'surface', foreground: 'primaryText', border: 'inputBorder' },
  danger: { background: 'error', foreground: 'onColor' },
  brand: { background: 'brand', foreground: 'onBrand' },
  dark: { background: 'darkSurface', foreground: 'onColor' },
  light: { background: 'surface', foreground: 'textHeading' },
  darkOutline: { background: 'transparent', foreground: 'onBrand', border: 'onBrand' },
  lightOutline: { background: 'transparent', foreground: 'onColor', border: 'onColor' },
} satisfies Record<string, Palette>;

type ActionProps = {
  label: string;
  onPress(): void;
  disabled?: boolean;
  /** Marks an action that writes, which is disabled while offline. */
  requiresConnection?: boolean;
};

export type ButtonProps = ActionProps & {
  variant?: keyof typeof PALETTES;
  icon?: IconName;
  isBusy?: boolean;
  /** Takes the free width of a row. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
};

function useIsDisabled({ disabled, requiresConnection }: ActionProps): boolean {
  const isOnline = useIsOnline();
  return Boolean(disabled || (requiresConnection && !isOnline));
}

export function Button(props: ButtonProps): ReactElement {
  const { label, icon, isBusy, grow, style, variant = 'primary' } = props;
  const { background, foreground, border = background }: Palette = PALETTES[variant];
  const isDisabled = useIsDisabled(props);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => props.onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[border] },
        grow && styles.grow,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[foreground]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={foreground} />
      )}
      <Text variant="button" color={foreground} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The bottom padding that a list needs for a `FloatingButton`. */
export const FLOATING_BUTTON_CLEARANCE = sizes.control + spacing.xl;

export function FloatingButton(props: ButtonProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  // The opaque backing keeps the list from showing through a disabled button.
  return (
    <View style={[styles.floatingRow, { bottom: bottom + spacing.lg }]}>
      <View style={styles.floating}>
        <Button {...props} style={styles.pill} />
      </View>
    </View>
  );
}

export function TextButton(
  props: ActionProps & { color?: ColorName; accessibilityLabel?: string },
): ReactElement {
  return (
    <Touchable
      aria-label={props.accessibilityLabel}
      disabled={useIsDisabled(props)}
      onPress={() => props.onPress()}
      style={styles.target}
    >
      <Text variant="bodyStrong" color={props.color ?? 'primaryText'}>
        {props.label}
      </Text>
    </Touchable>
  );
}

export function IconButton(
  props: ActionProps & { icon: IconName; color?: ColorName; style?: StyleProp<ViewStyle> },
): ReactElement {
  return (
    <Touchable
      aria-label={props.label}
      disabled={useIsDisabled(props)}
      onPress={() => props.onPress()}
      style={[styles.target, props.style]}
    >
      <Icon name={props.icon} color={props.color} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
  floatingRow: {
    position: 'absolute',
    alignSelf: 'center',
    alignItems: 'flex-end',
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  floating: {
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  pill: { borderRadius: radii.pill },
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
