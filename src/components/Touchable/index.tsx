import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  /** Set to false when the control says why it is disabled, so that the reason stays legible. */
  dimsWhenDisabled?: boolean;
};

export const DISABLED_OPACITY = 0.45;

/** The pressed and disabled feedback that every control shares. */
export function Touchable({
  style,
  disabled,
  dimsWhenDisabled = true,
  ...props
}: TouchableProps): ReactElement {
  const isDimmed = disabled && dimsWhenDisabled;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDimmed && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.985 }] },
  dimmed: { opacity: DISABLED_OPACITY },
});
