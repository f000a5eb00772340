import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components';
import { spacing } from '@/constants/theme';

type ToolbarProps = { tabs: ReactNode; weekSwitcher: ReactNode; actions: ReactNode };

/** A tablet's controls, in one row as wide as the grid. */
export function Toolbar({ tabs, weekSwitcher, actions }: ToolbarProps): ReactElement {
  return (
    <Row gap="md" style={styles.toolbar}>
      <View style={styles.control}>{tabs}</View>
      <View style={styles.control}>{weekSwitcher}</View>
      {actions ? <Row style={styles.actions}>{actions}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexWrap: 'wrap', paddingHorizontal: spacing.md, paddingVertical: 6 },
  control: { flexGrow: 1, flexBasis: 300 },
  actions: { flexGrow: 1, flexBasis: 340 },
});
