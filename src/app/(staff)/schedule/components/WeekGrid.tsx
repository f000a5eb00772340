import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text, Touchable, useRefreshControl } from '@/components';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useRefresh } from '@/features/data';
import { useFormatter, useToday } from '@/features/workspace';
import type { LocalDate } from '@/lib/dates';
import { useBreakpoint } from '@/lib/useBreakpoint';

import { DAYS_PER_WEEK, listWeekDates } from '../shiftTimes';
import { GridTile, type Tile, useGridScale } from './GridTile';

export type GridRow = {
  id: string;
  name: string;
  caption: string;
  listTiles(date: LocalDate): Tile[];
  onPressName?(): void;
  onPressEmptyDay?(date: LocalDate): void;
};

const NAME_WIDTH = { phone: 100, tablet: 170 };
// Fits "11:30–17:30", and leaves part of a day in view on a phone, which shows that days scroll.
const MIN_DAY_WIDTH = 96;
const ROW_PADDING = 10;
const TILE_GAP = spacing.xs;

function NameCell({ row, height }: { row: GridRow; height: number }): ReactElement {
  const color = row.onPressName ? 'primaryText' : 'textHeading';
  const content = (
    <>
      <Text variant="metadataStrong" color={color} numberOfLines={2}>
        {row.name}
      </Text>
      {row.caption ? (
        <Text variant="caption" numberOfLines={1}>
          {row.caption}
        </Text>
      ) : null}
    </>
  );
  const style = [styles.row, styles.name, { height }];
  if (!row.onPressName) return <View style={style}>{content}</View>;
  return (
    <Touchable aria-label={row.name} onPress={row.onPressName} style={style}>
      {content}
    </Touchable>
  );
}

type DayCellProps = { row: GridRow; date: LocalDate; dateLabel: string; tiles: Tile[] };

function DayCell({ row, date, dateLabel, tiles }: DayCellProps): ReactNode {
  const { t } = useTranslation();
  if (tiles.length > 0 || !row.onPressEmptyDay) {
    return tiles.map((tile) => <GridTile key={tile.id} tile={tile} />);
  }
  return (
    <Touchable
      aria-label={t('schedule.addShiftFor', { name: row.name, date: dateLabel })}
      onPress={() => row.onPressEmptyDay?.(date)}
      style={styles.emptyDay}
    >
      <Icon name="plus" size={14} color="inputBorder" />
    </Touchable>
  );
}

type WeekGridProps = { startDate: LocalDate; rows: GridRow[]; banner?: ReactNode };

/** A fixed column of names beside days that scroll sideways, under a header that stays in view. */
export function WeekGrid({ startDate, rows, banner }: WeekGridProps): ReactElement {
  const { formatDate, formatDateHeading } = useFormatter();
  const { bottom } = useSafeAreaInsets();
  const today = useToday();
  const scale = useGridScale();
  const nameWidth = NAME_WIDTH[useBreakpoint().isTablet ? 'tablet' : 'phone'] * scale;
  const [daysWidth, setDaysWidth] = useState(0);
  const dayWidth = Math.max(MIN_DAY_WIDTH * scale, (daysWidth - TILE_GAP) / DAYS_PER_WEEK);
  const dates = listWeekDates(startDate);
  const days = dates.map((date) => ({ date, dateLabel: formatDate(date, 'long') }));

  const daysRef = useRef<Animated.ScrollView>(null);
  const hasScrolledToToday = useRef(false);
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  const headerStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  function scrollToToday(): void {
    if (hasScrolledToToday.current) return;
    hasScrolledToToday.current = true;
    const x = Math.max(dates.indexOf(today) - 1, 0) * dayWidth;
    daysRef.current?.scrollTo({ x, animated: false });
  }

  const layouts = rows.map((row) => {
    const cells = days.map((day) => ({ ...day, tiles: row.listTiles(day.date) }));
    const tileCount = Math.max(1, ...cells.map(({ tiles }) => tiles.length));
    const height = tileCount * (sizes.touchTarget * scale + TILE_GAP) - TILE_GAP + 2 * ROW_PADDING;
    return { row, cells, height };
  });

  return (
    <ScrollView
      stickyHeaderIndices={[1]}
      refreshControl={useRefreshControl(useRefresh())}
      contentContainerStyle={[styles.page, { paddingBottom: bottom + spacing.md }]}
    >
      <View style={banner ? styles.banner : null}>{banner}</View>
      <View>
        <View style={[styles.header, { paddingLeft: nameWidth }]} aria-hidden>
          <View style={styles.clip}>
            <Animated.View style={[styles.days, { width: dayWidth * DAYS_PER_WEEK }, headerStyle]}>
              {dates.map((date) => (
                <Text
                  key={date}
                  variant="metadataStrong"
                  color={date === today ? 'primaryText' : 'textPrimary'}
                  centered
                  style={{ width: dayWidth }}
                >
                  {formatDateHeading(date, 'weekday')} {formatDate(date, 'day')}
                </Text>
              ))}
            </Animated.View>
          </View>
        </View>
      </View>
      <View style={styles.body}>
        <View style={{ width: nameWidth }}>
          {layouts.map(({ row, height }) => (
            <NameCell key={row.id} row={row} height={height} />
          ))}
        </View>
        <Animated.ScrollView
          ref={daysRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={handleScroll}
          onLayout={({ nativeEvent }) => setDaysWidth(nativeEvent.layout.width)}
          onContentSizeChange={scrollToToday}
        >
          <View>
            {layouts.map(({ row, cells, height }) => (
              <View key={row.id} style={[styles.row, styles.days, { height }]}>
                {cells.map((cell) => (
                  <View
                    key={cell.date}
                    style={[styles.day, { width: dayWidth }, cell.date === today && styles.today]}
                  >
                    <DayCell row={row} {...cell} />
                  </View>
                ))}
              </View>
            ))}
          </View>
        </Animated.ScrollView>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  banner: { paddingBottom: 10 },
  header: {
    paddingVertical: 10,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  clip: { overflow: 'hidden' },
  body: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  row: { borderTopWidth: 1, borderColor: colors.track },
  name: { justifyContent: 'center', paddingLeft: spacing.md, paddingRight: spacing.xs },
  days: { flexDirection: 'row', paddingRight: TILE_GAP },
  day: { justifyContent: 'center', gap: TILE_GAP, paddingHorizontal: TILE_GAP / 2 },
  today: { backgroundColor: colors.primarySurface },
  emptyDay: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
