import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, colors, fonts, typography } from '@/constants/theme';

type TextVariant = keyof typeof typography;

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** Equal-width digits, for amounts and times. */
  tabular?: boolean;
  centered?: boolean;
  /** Takes the free width of a row. */
  grow?: boolean;
};

export const MAX_FONT_SCALE = 1.6;

function getDefaultColor(variant: TextVariant): ColorName {
  if (variant === 'metadata' || variant === 'caption' || variant === 'overline') {
    return 'textSecondary';
  }
  const { fontFamily } = typography[variant];
  return fontFamily === fonts.bold || fontFamily === fonts.extrabold
    ? 'textHeading'
    : 'textPrimary';
}

export function Text({
  variant = 'body',
  color = getDefaultColor(variant),
  tabular,
  centered,
  grow,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color] },
        tabular && styles.tabular,
        centered && styles.centered,
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
  grow: { flex: 1 },
});
