import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { GRID_MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import type { Metric } from '@/constants/trends';
import type { Day } from '@/data/dates/days';
import { getDayIndex, getDayX, getValueY, listTicks, type Plot } from '@/data/trends/chart-geometry';
import { describeChart, describeChartDay } from '@/data/trends/descriptions';
import type { Trends } from '@/data/trends/trends';
import { useDateFormatter } from '@/store/formatting';
import { Text } from '../ui/text';
import { useColors } from '../ui/theme';
import { TrendPlot } from './trend-plot';
import { useScrubbing } from './use-scrubbing';

const CHART_HEIGHT = 168;
const AXIS_WIDTH = 24;
/** Leaves room for a dot and a label at each end of the scale. */
const VERTICAL_INSET = 10;
/** The screen margin and the card's padding. */
const HORIZONTAL_INSET = SPACING.xl + SPACING.lg;

function DayMarker({ plot, index, value }: { plot: Plot; index: number; value: number | null }): ReactNode {
  const colors = useColors();
  const x = getDayX(plot, index);
  return (
    <>
      <Line x1={x} x2={x} y1={plot.top} y2={plot.top + plot.height} stroke={colors.control} />
      {value !== null && (
        <Circle
          cx={x}
          cy={getValueY(plot, value)}
          r={5}
          fill={colors.surface}
          stroke={colors.primary}
          strokeWidth={2.5}
        />
      )}
    </>
  );
}

function AxisLabel({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="caption" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
      {children}
    </Text>
  );
}

export function TrendChart({ trends, metric }: { trends: Trends; metric: Metric }): ReactNode {
  const formatter = useDateFormatter();
  // The estimate lets the first render draw the chart. Layout corrects it only if it differs.
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * HORIZONTAL_INSET);
  const { logs } = trends;
  const series = trends.series[metric];
  const plot = useMemo<Plot>(
    () => ({
      left: AXIS_WIDTH,
      top: VERTICAL_INSET,
      width: width - AXIS_WIDTH,
      height: CHART_HEIGHT - 2 * VERTICAL_INSET,
      dayCount: logs.length,
      scale: series.scale,
    }),
    [width, logs.length, series.scale],
  );
  const [selectedDay, setSelectedDay] = useState<Day>();
  const scrubbingProps = useScrubbing((x) => setSelectedDay(logs[getDayIndex(plot, x)]?.day));
  const selectedIndex = logs.findIndex((log) => log.day === selectedDay);
  const axisLogs = [logs[0], logs[Math.floor(logs.length / 2)], logs.at(-1)].filter((log) => log !== undefined);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab reports a width of 0.
    if (layout.width > 0) setWidth(Math.round(layout.width));
  }

  return (
    <View>
      <Text variant={selectedIndex < 0 ? 'caption' : 'captionStrong'} maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
        {describeChartDay(trends, metric, selectedIndex, formatter) ?? 'Touch the chart to see a day'}
      </Text>
      <View
        accessible
        role="img"
        aria-label={describeChart(trends, metric, formatter)}
        onLayout={handleLayout}
        {...scrubbingProps}
      >
        <View aria-hidden style={styles.content}>
          <Svg width={width} height={CHART_HEIGHT}>
            <TrendPlot plot={plot} series={series} flareSpans={trends.flareSpans} />
            {selectedIndex >= 0 && (
              <DayMarker plot={plot} index={selectedIndex} value={series.values[selectedIndex] ?? null} />
            )}
          </Svg>
          {listTicks(series.scale).map((tick) => (
            <View key={tick} style={[styles.tick, { top: getValueY(plot, tick) - VERTICAL_INSET }]}>
              <AxisLabel>{tick}</AxisLabel>
            </View>
          ))}
          <View style={styles.days}>
            {axisLogs.map(({ day }) => (
              <AxisLabel key={day}>{formatter.formatDayAndMonth(day)}</AxisLabel>
            ))}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A touch's `locationX` is relative to the view that it hits, which must be the whole chart.
  content: { pointerEvents: 'none', overflow: 'hidden' },
  tick: {
    position: 'absolute',
    width: AXIS_WIDTH - SPACING.xs,
    height: 2 * VERTICAL_INSET,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  days: { flexDirection: 'row', justifyContent: 'space-between', paddingLeft: AXIS_WIDTH },
});
