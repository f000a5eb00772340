import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '@/constants/theme';

import { Text } from '../Text';

export function StatTile({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View style={styles.tile} accessible role="group" aria-label={`${label}, ${value}`}>
      <Text variant="metadata" numberOfLines={1}>
        {label}
      </Text>
      <Text variant="title" tabular numberOfLines={1}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
