import { memo, type ReactNode } from 'react';
import { G, Line, Path, Rect } from 'react-native-svg';
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import {
  createDotsPath,
  getColumnWidth,
  getSpanBounds,
  getValueY,
  listTicks,
  type Plot,
} from '@/data/trends/chart-geometry';
import type { DaySpan, Series } from '@/data/trends/series';
import { useColors } from '../ui/theme';

interface TrendPlotProps {
  plot: Plot;
  series: Series;
  flareSpans: readonly DaySpan[];
}

function toPoints(values: Series['values']): { x: number; y: number | null }[] {
  return values.map((y, x) => ({ x, y }));
}

/**
 * The SVG content of a chart. Victory draws only the two lines, because its chart, axis and scatter
 * components create an element for every tick and point. It is memoized so that a touch does not redraw it.
 */
export const TrendPlot = memo(function TrendPlot({ plot, series, flareSpans }: TrendPlotProps): ReactNode {
  const colors = useColors();
  const right = plot.left + plot.width;
  const lineProps = {
    standalone: false,
    groupComponent: <G />,
    width: right,
    height: plot.top + plot.height,
    padding: { left: plot.left, top: plot.top, right: 0, bottom: 0 },
    domain: {
      x: [-0.5, plot.dayCount - 0.5] as [number, number],
      y: [plot.scale.minimum, plot.scale.maximum] as [number, number],
    },
  };
  const dotRadius = Math.min(3.5, Math.max(1.4, getColumnWidth(plot) / 4));
  return (
    <>
      {flareSpans.map((span) => (
        <Rect
          key={span.startIndex}
          {...getSpanBounds(plot, span)}
          y={plot.top}
          height={plot.height}
          rx={4}
          fill={colors.flareTint}
        />
      ))}
      {listTicks(plot.scale).map((tick) => {
        const y = getValueY(plot, tick);
        return <Line key={tick} x1={plot.left} x2={right} y1={y} y2={y} stroke={colors.border} />;
      })}
      <VictoryLine
        {...lineProps}
        data={toPoints(series.values)}
        style={{ data: { stroke: colors.primary, strokeWidth: 1, strokeOpacity: 0.35 } }}
      />
      <Path
        testID="daily-dots"
        d={createDotsPath(plot, series.values, dotRadius)}
        fill={colors.primary}
        fillOpacity={0.7}
      />
      <VictoryLine
        {...lineProps}
        data={toPoints(series.movingAverages)}
        interpolation="monotoneX"
        style={{ data: { stroke: colors.primary, strokeWidth: 2.5, strokeLinecap: 'round' } }}
      />
    </>
  );
});
