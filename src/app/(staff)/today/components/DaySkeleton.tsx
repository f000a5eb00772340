import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Row, SkeletonBar, SkeletonGroup } from '@/components';

/** The day's totals above its timeline. */
export function DaySkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Row>
        {[0, 1, 2].map((index) => (
          <Card key={index} style={styles.grow}>
            <SkeletonBar width="70%" height={10} />
            <SkeletonBar width="45%" height={14} />
          </Card>
        ))}
      </Row>
      {[0, 1, 2, 3].map((index) => (
        <Row key={index} style={styles.slot}>
          <SkeletonBar width={46} height={16} />
          <Card style={styles.grow}>
            <SkeletonBar width="55%" height={16} />
            <SkeletonBar width="100%" height={8} />
            <SkeletonBar width="40%" height={10} />
          </Card>
        </Row>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  slot: { alignItems: 'flex-start' },
});
