import type { Scale } from '@/constants/trends';
import type { DaySpan } from './series';

/** The area of a chart that holds data. Each of its `dayCount` days has a column of equal width. */
export interface Plot {
  left: number;
  top: number;
  width: number;
  height: number;
  dayCount: number;
  scale: Scale;
}

export function getColumnWidth(plot: Plot): number {
  return plot.width / plot.dayCount;
}

/** Returns the center of the column of day `index`. */
export function getDayX(plot: Plot, index: number): number {
  return plot.left + (index + 0.5) * getColumnWidth(plot);
}

/** Returns the day whose column is nearest to `x`. */
export function getDayIndex(plot: Plot, x: number): number {
  return Math.min(plot.dayCount - 1, Math.max(0, Math.floor((x - plot.left) / getColumnWidth(plot))));
}

export function getValueY({ top, height, scale }: Plot, value: number): number {
  return top + (height * (scale.maximum - value)) / (scale.maximum - scale.minimum);
}

export function listTicks({ minimum, maximum }: Scale): number[] {
  return [minimum, (minimum + maximum) / 2, maximum];
}

export function getSpanBounds(plot: Plot, { startIndex, endIndex }: DaySpan): { x: number; width: number } {
  const columnWidth = getColumnWidth(plot);
  return { x: plot.left + startIndex * columnWidth, width: (endIndex - startIndex + 1) * columnWidth };
}

/** Returns one SVG path with a circle for each rated day, which renders far faster than an element for each. */
export function createDotsPath(plot: Plot, values: readonly (number | null)[], radius: number): string {
  const circle = `a${radius},${radius} 0 1 0 ${2 * radius},0a${radius},${radius} 0 1 0 ${-2 * radius},0`;
  return values
    .map((value, index) =>
      value === null
        ? ''
        : `M${(getDayX(plot, index) - radius).toFixed(1)},${getValueY(plot, value).toFixed(1)}${circle}`,
    )
    .join('');
}
