import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, spacing } from '@/constants/theme';

type LayoutProps = ViewProps & { gap?: keyof typeof spacing | 'none'; grow?: boolean };

export function Column({ gap = 'md', grow, style, ...props }: LayoutProps): ReactElement {
  const gapStyle = gap !== 'none' && { gap: spacing[gap] };
  return <View style={[gapStyle, grow && styles.grow, style]} {...props} />;
}

export function Row({ gap = 'sm', style, ...props }: LayoutProps): ReactElement {
  return <Column gap={gap} style={[styles.row, style]} {...props} />;
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

/** A list beside its selected item's detail. Without `detail`, the list takes the full width. */
export function SplitView(props: { children: ReactNode; detail?: ReactNode }): ReactElement {
  return (
    <View style={styles.split}>
      <View style={styles.grow}>{props.children}</View>
      {props.detail ? <View style={styles.grow}>{props.detail}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  divider: { height: 1, backgroundColor: colors.divider },
  split: { flex: 1, flexDirection: 'row' },
});
