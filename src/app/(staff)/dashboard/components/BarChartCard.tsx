import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';

import { Card, Row, Text } from '@/components';
import { colors, fonts, typography } from '@/constants/theme';

import { useGridCardStyle } from './CardGrid';

export type Bar = { label: string; value: number };

type BarChartCardProps = {
  title: string;
  caption?: string;
  bars: Bar[];
  isFullWidth?: boolean;
  formatValue(value: number): string;
};

const CHART_HEIGHT = 170;
/** The library keeps this room for the value axis even when it is hidden. */
const AXIS_WIDTH = 28;
/** With less room for each bar, the values no longer fit above the bars and move to an axis. */
const MIN_LABELLED_BAR_WIDTH = 32;
const LABEL_HEADROOM = 1.15;

const CHART_THEME = {
  background: colors.surface,
  plotBackground: colors.surface,
  grid: colors.track,
  axis: colors.divider,
  text: colors.textPrimary,
  mutedText: colors.textSecondary,
  series: [colors.primary],
  typography: { fontFamily: fonts.semibold, axisLabelSize: typography.caption.fontSize },
};

/** The highest bar is orange. */
export function BarChartCard({
  title,
  caption,
  bars,
  isFullWidth,
  formatValue,
}: BarChartCardProps): ReactElement {
  const [width, setWidth] = useState(0);
  const maxValue = Math.max(...bars.map((bar) => bar.value));
  const labelsBars = bars.length * MIN_LABELLED_BAR_WIDTH <= width;
  const description = bars.map(({ label, value }) => `${label} ${formatValue(value)}`).join(', ');
  return (
    <Card style={useGridCardStyle(isFullWidth)}>
      <Row style={styles.header}>
        <Text variant="bodyStrong" role="heading">
          {title}
        </Text>
        <Text variant="metadata">{caption}</Text>
      </Row>
      <View
        accessible
        role="img"
        aria-label={description}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.chart}
      >
        {width > 0 && (
          <View style={labelsBars && styles.withoutAxis}>
            <BarChart
              data={bars.map((bar, index) => ({ position: String(index), value: bar.value }))}
              xKey="position"
              yKey="value"
              width={labelsBars ? width + AXIS_WIDTH : width}
              height={CHART_HEIGHT}
              theme={CHART_THEME}
              yDomain={
                labelsBars
                  ? { max: Math.max(maxValue, 1) * LABEL_HEADROOM, includeZero: true }
                  : undefined
              }
              legend={false}
              barWidthRatio={0.7}
              showValuesOnTopOfBars={labelsBars}
              showYAxisLabels={!labelsBars}
              showHorizontalGridLines={!labelsBars}
              labelStrategy={labelsBars ? 'show' : 'auto'}
              formatXLabel={(position) => bars[Number(position)]?.label ?? ''}
              formatYLabel={formatValue}
              renderBar={({ bar }) => (
                <Rect
                  x={bar.x}
                  y={bar.y}
                  width={bar.width}
                  height={bar.height}
                  rx={Math.min(6, bar.width / 3)}
                  fill={bar.value === maxValue ? colors.brand : colors.primary}
                />
              )}
            />
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', flexWrap: 'wrap', rowGap: 0 },
  chart: { height: CHART_HEIGHT, marginHorizontal: -8 },
  withoutAxis: { marginLeft: -AXIS_WIDTH },
});
