import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';
import { useBreakpoint } from '@/lib/useBreakpoint';

/** Lays out cards that have the style of `useGridCardStyle`: one column, or two on a tablet. */
export function CardGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

export function useGridCardStyle(isFullWidth = false): ViewStyle {
  return useBreakpoint().isTablet && !isFullWidth ? styles.half : styles.full;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10, columnGap: spacing.sm },
  // Cards of one row are equally tall, and their footers align.
  half: { flexGrow: 1, flexBasis: '40%', justifyContent: 'space-between' },
  full: { width: '100%' },
});
