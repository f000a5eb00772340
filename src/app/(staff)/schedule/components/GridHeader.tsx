import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '@/components';
import { colors, radii, spacing } from '@/constants/theme';
import { useFormatter, useToday } from '@/features/workspace';
import type { LocalDate } from '@/lib/dates';

type GridHeaderProps = {
  dates: LocalDate[];
  nameWidth: number;
  dayWidth: number;
  visibleDayCount: number;
  scrollX: SharedValue<number>;
};

/** The day labels, which follow `scrollX`, and a scroll indicator while some days are out of view. */
export function GridHeader(props: GridHeaderProps): ReactElement {
  const { dates, dayWidth, scrollX } = props;
  const { formatDate, formatDateHeading } = useFormatter();
  const today = useToday();
  const visibleRatio = props.visibleDayCount / dates.length;
  const labelsStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: scrollX.get() * visibleRatio }],
  }));
  return (
    <View style={[styles.header, { paddingLeft: props.nameWidth }]} aria-hidden>
      <View style={styles.clip}>
        <Animated.View style={[styles.labels, { width: dayWidth * dates.length }, labelsStyle]}>
          {dates.map((date) => (
            <Text
              key={date}
              variant="metadataStrong"
              color={date === today ? 'primaryText' : 'textPrimary'}
              centered
              style={{ width: dayWidth }}
            >
              {formatDateHeading(date, 'weekday').replace('.', '')} {formatDate(date, 'day')}
            </Text>
          ))}
        </Animated.View>
        {visibleRatio < 1 && (
          <View style={styles.track}>
            <Animated.View
              style={[styles.thumb, { width: `${100 * visibleRatio}%` }, thumbStyle]}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingRight: spacing.xs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  clip: { overflow: 'hidden' },
  labels: { flexDirection: 'row', paddingVertical: 10 },
  track: { borderRadius: radii.pill, backgroundColor: colors.track },
  thumb: { height: 3, borderRadius: radii.pill, backgroundColor: colors.primary },
});
