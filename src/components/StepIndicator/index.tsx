import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';

type StepIndicatorProps = { labels: readonly string[]; currentIndex: number };

const MARKER_SIZE = 28;

export function StepIndicator({ labels, currentIndex }: StepIndicatorProps): ReactElement {
  const { t } = useTranslation();
  const description = t('common.step', {
    number: currentIndex + 1,
    total: labels.length,
    label: labels[currentIndex],
  });
  return (
    <View style={styles.steps} accessible role="group" aria-label={description}>
      {labels.map((label, index) => {
        const isDone = index < currentIndex;
        const isCurrent = index === currentIndex;
        return (
          <View key={label} style={styles.step}>
            {index < labels.length - 1 && <View style={[styles.line, isDone && styles.done]} />}
            <View style={[styles.marker, isDone && styles.done, isCurrent && styles.current]}>
              {isDone ? (
                <Icon name="check" size={16} color="onColor" />
              ) : (
                <Text variant="badge" color={isCurrent ? 'onColor' : 'textPrimary'}>
                  {index + 1}
                </Text>
              )}
            </View>
            <Text variant={isCurrent ? 'badge' : 'caption'} color="textPrimary" numberOfLines={1}>
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row' },
  step: { flex: 1, alignItems: 'center', gap: spacing.xs },
  line: {
    position: 'absolute',
    top: MARKER_SIZE / 2 - 1,
    left: '50%',
    width: '100%',
    height: 2,
    backgroundColor: colors.divider,
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  done: { backgroundColor: colors.success },
  current: { backgroundColor: colors.primary },
});
