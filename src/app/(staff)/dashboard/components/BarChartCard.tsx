import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';

import { Card, Row, Text } from '@/components';
import { colors, fonts, typography } from '@/constants/theme';

export type Bar = { label: string; value: number };

type BarChartCardProps = {
  title: string;
  caption?: string;
  bars: Bar[];
  formatValue(value: number): string;
};

const CHART_HEIGHT = 170;
/** With more bars than this, their values no longer fit above them and move to an axis. */
const MAX_LABELLED_BAR_COUNT = 10;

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
  formatValue,
}: BarChartCardProps): ReactElement {
  const [width, setWidth] = useState(0);
  const maxValue = Math.max(...bars.map((bar) => bar.value));
  const labelsBars = bars.length <= MAX_LABELLED_BAR_COUNT;
  const description = bars.map(({ label, value }) => `${label} ${formatValue(value)}`).join(', ');
  return (
    <Card>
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
        style={[styles.chart, labelsBars && styles.withoutAxis]}
      >
        {width > 0 && (
          <BarChart
            data={bars.map((bar, index) => ({ position: String(index), value: bar.value }))}
            xKey="position"
            yKey="value"
            width={width}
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
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', flexWrap: 'wrap', rowGap: 0 },
  chart: { height: CHART_HEIGHT, marginHorizontal: -8 },
  // The library keeps the room of the value axis even when it is hidden.
  withoutAxis: { marginLeft: -36 },
});
