import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, shadows, sizes, spacing } from '@/constants/theme';
import { useBreakpoint } from '@/lib/useBreakpoint';

import { Row } from '../Layout';

/** Pins a screen's main actions within thumb reach. Place it after the scrolling content. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { isTablet } = useBreakpoint();
  return (
    <View
      style={[isTablet ? styles.floating : styles.attached, { paddingBottom: bottom + spacing.md }]}
    >
      <Row style={isTablet && styles.card}>{children}</Row>
    </View>
  );
}

const styles = StyleSheet.create({
  attached: { padding: spacing.md, backgroundColor: colors.surface },
  floating: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    paddingHorizontal: spacing.md,
  },
  card: {
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
