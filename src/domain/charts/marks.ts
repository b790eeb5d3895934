import { getColumnX, type Plot } from './axes';
import type { Paint, Point, Shape } from './shapes';

const MAX_BAR_WIDTH = 36;
const MIN_DOT_SPACING = 9;
const PARTIAL_OUTLINE: Paint = { stroke: 'chartMark', strokeWidth: 1.2, strokeDasharray: '3 2.5' };

export function createBars(
  plot: Plot,
  bars: readonly { value: number; isPartial?: boolean }[],
): Shape[] {
  const width = Math.min(MAX_BAR_WIDTH, ((plot.right - plot.left) / bars.length) * 0.72);
  return bars.flatMap(({ value, isPartial }, index): Shape[] => {
    const x = getColumnX(plot, index, bars.length) - width / 2;
    if (value === 0) {
      const line = {
        kind: 'line',
        x1: x,
        y1: plot.bottom,
        x2: x + width,
        y2: plot.bottom,
      } as const;
      return isPartial ? [{ ...line, ...PARTIAL_OUTLINE }] : [];
    }
    const height = Math.max(2, plot.bottom - plot.getY(value));
    const rect = {
      kind: 'rect',
      x,
      y: plot.bottom - height,
      width,
      height,
      rx: Math.min(4, width / 3, height / 2),
    } as const;
    if (!isPartial) return [{ ...rect, fill: 'chartMark' }];
    return [
      { ...rect, fill: 'chartMark', opacity: 0.2 },
      { ...rect, ...PARTIAL_OUTLINE },
    ];
  });
}

/** A null value leaves a gap. A dense line has dots only where a point has no neighbor. */
export function createLine(plot: Plot, values: readonly (number | null)[]): Shape[] {
  const points = values.map((value, index): Point | null =>
    value === null ? null : { x: getColumnX(plot, index, values.length), y: plot.getY(value) },
  );
  const commands = points.flatMap((point, index) =>
    point ? [`${points[index - 1] ? 'L' : 'M'}${point.x.toFixed(1)},${point.y.toFixed(1)}`] : [],
  );
  if (commands.length === 0) return [];

  const spacing = (plot.right - plot.left) / values.length;
  const isDense = spacing < MIN_DOT_SPACING;
  const dots = points.flatMap((point, index): Shape[] => {
    if (!point || (isDense && (points[index - 1] || points[index + 1]))) return [];
    const circle = { kind: 'circle', cx: point.x, cy: point.y } as const;
    return spacing < 2 * MIN_DOT_SPACING
      ? [{ ...circle, r: 2.5, fill: 'chartMark' }]
      : [{ ...circle, r: 3.5, fill: 'surface', stroke: 'chartMark', strokeWidth: 2 }];
  });
  return [{ kind: 'path', d: commands.join(''), stroke: 'chartMark', strokeWidth: 2 }, ...dots];
}
