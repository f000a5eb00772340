import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text, Touchable, useRefreshControl } from '@/components';
import { colors, radii, spacing } from '@/constants/theme';
import { useRefresh } from '@/features/data';
import { useFormatter, useToday } from '@/features/workspace';
import type { LocalDate } from '@/lib/dates';
import { useBreakpoint } from '@/lib/useBreakpoint';

import { computeNameWidth, countVisibleDays } from '../gridLayout';
import { listWeekDates } from '../shiftTimes';
import { GridHeader } from './GridHeader';
import { getTileHeight, GridTile, type Tile, useGridScale } from './GridTile';

export type GridRow = {
  id: string;
  name: string;
  /** Replaces `name` in a phone's name column. */
  shortName?: string;
  caption: string;
  listTiles(date: LocalDate): Tile[];
  onPressName?(): void;
  onPressEmptyDay?(date: LocalDate): void;
};

const TABLET_NAME_WIDTH = 160;
const ROW_PADDING = 6;
const TILE_GAP = 3;

function NameCell(props: { row: GridRow; label: string; height: number }): ReactElement {
  const { row, label, height } = props;
  const color = row.onPressName ? 'primaryText' : 'textHeading';
  const content = (
    <>
      <Text variant="metadataStrong" color={color} numberOfLines={3} style={styles.nameText}>
        {label}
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

type DayCellProps = {
  row: GridRow;
  date: LocalDate;
  dateLabel: string;
  tiles: Tile[];
  onPressDay(): void;
};

function DayCell({ row, date, dateLabel, tiles, onPressDay }: DayCellProps): ReactNode {
  const { t } = useTranslation();
  if (tiles.length > 0 || !row.onPressEmptyDay) {
    return tiles.map((tile) => {
      function handlePress(): void {
        onPressDay();
        tile.onPress();
      }
      return (
        <GridTile
          key={tile.id}
          tile={{ ...tile, onPress: handlePress }}
          isStacked={tiles.length > 1}
        />
      );
    });
  }
  return (
    <Touchable
      aria-label={t('schedule.addShiftFor', { name: row.name, date: dateLabel })}
      onPress={() => {
        onPressDay();
        row.onPressEmptyDay?.(date);
      }}
      style={styles.emptyDay}
    >
      <Icon name="plus" size={14} color="inputBorder" />
    </Touchable>
  );
}

type WeekGridProps = {
  startDate: LocalDate;
  rows: GridRow[];
  banner?: ReactNode;
  /** A last row across the whole grid. */
  footer?: ReactNode;
};

/** A fixed column of names beside days that scroll sideways, under a header that stays in view. */
export function WeekGrid({ startDate, rows, banner, footer }: WeekGridProps): ReactElement {
  const { formatDate } = useFormatter();
  const { bottom } = useSafeAreaInsets();
  const { isTablet } = useBreakpoint();
  const today = useToday();
  const scale = useGridScale();
  const dates = listWeekDates(startDate);
  const days = dates.map((date) => ({ date, dateLabel: formatDate(date, 'long') }));

  const layouts = rows.map((row) => {
    const cells = days.map((day) => ({ ...day, tiles: row.listTiles(day.date) }));
    const tileCount = Math.max(1, ...cells.map(({ tiles }) => tiles.length));
    const tileHeight = getTileHeight(tileCount > 1) * scale;
    const height = tileCount * (tileHeight + TILE_GAP) - TILE_GAP + 2 * ROW_PADDING;
    return { row, cells, height, label: isTablet ? row.name : (row.shortName ?? row.name) };
  });
  const labels = layouts.map(({ label }) => label);
  const tileTitles = layouts.flatMap(({ cells }) =>
    cells.flatMap(({ tiles }) => tiles.map(({ title }) => title)),
  );
  const nameWidth = (isTablet ? TABLET_NAME_WIDTH : computeNameWidth(labels)) * scale;
  const [daysWidth, setDaysWidth] = useState(0);
  const visibleDayCount = countVisibleDays(daysWidth / scale, tileTitles);
  const dayWidth = daysWidth / visibleDayCount;

  const daysRef = useRef<Animated.ScrollView>(null);
  const [anchorDate, setAnchorDate] = useState(today);
  const scrolledDayWidth = useRef(0);
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));

  /** Keeps today, or the day last pressed, in view whenever `dayWidth` changes. */
  function scrollToAnchor(contentWidth: number): void {
    // Until `onLayout` has set `daysWidth`, the content is narrower than its viewport.
    if (scrolledDayWidth.current === dayWidth || contentWidth <= daysWidth) return;
    scrolledDayWidth.current = dayWidth;
    const centeredIndex = dates.indexOf(anchorDate) - Math.floor((visibleDayCount - 1) / 2);
    const index = Math.min(Math.max(centeredIndex, 0), dates.length - visibleDayCount);
    daysRef.current?.scrollTo({ x: index * dayWidth, animated: false });
  }

  return (
    <ScrollView
      stickyHeaderIndices={[1]}
      refreshControl={useRefreshControl(useRefresh())}
      contentContainerStyle={[styles.page, { paddingBottom: bottom + spacing.md }]}
    >
      <View style={banner ? styles.banner : null}>{banner}</View>
      <View>
        <GridHeader {...{ dates, nameWidth, dayWidth, visibleDayCount, scrollX }} />
      </View>
      <View style={styles.card}>
        <View style={styles.body}>
          <View style={{ width: nameWidth }}>
            {layouts.map(({ row, label, height }) => (
              <NameCell key={row.id} row={row} label={label} height={height} />
            ))}
          </View>
          <Animated.ScrollView
            ref={daysRef}
            horizontal
            showsHorizontalScrollIndicator={false}
            snapToInterval={dayWidth}
            decelerationRate="fast"
            scrollEventThrottle={16}
            onScroll={handleScroll}
            onLayout={({ nativeEvent }) => setDaysWidth(nativeEvent.layout.width)}
            onContentSizeChange={scrollToAnchor}
          >
            <View>
              {layouts.map(({ row, cells, height }) => (
                <View key={row.id} style={[styles.row, styles.days, { height }]}>
                  {cells.map((cell) => (
                    <View
                      key={cell.date}
                      style={[styles.day, { width: dayWidth }, cell.date === today && styles.today]}
                    >
                      <DayCell row={row} {...cell} onPressDay={() => setAnchorDate(cell.date)} />
                    </View>
                  ))}
                </View>
              ))}
            </View>
          </Animated.ScrollView>
        </View>
        {footer ? <View style={styles.row}>{footer}</View> : null}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  banner: { paddingBottom: 10 },
  body: { flexDirection: 'row', paddingRight: spacing.xs },
  card: {
    overflow: 'hidden',
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  row: { borderTopWidth: 1, borderColor: colors.track },
  name: { justifyContent: 'center', paddingLeft: 10, paddingRight: 2 },
  nameText: { lineHeight: 15 },
  days: { flexDirection: 'row' },
  day: { justifyContent: 'center', gap: TILE_GAP, paddingHorizontal: TILE_GAP / 2 },
  today: { backgroundColor: colors.primarySurface },
  emptyDay: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
