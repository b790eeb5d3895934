import { MAX_RATING } from '../attack';
import { clampValue, sumBy } from '../math';
import { formatInteger } from '../text';
import type { ChartSize, Shape } from './shapes';

export const RATING_TICKS = [0, MAX_RATING / 2, MAX_RATING];

const VALUE_LABEL_GAP = 7;
const FIRST_FULL_WIDTH_CODE = 0x2e80;

/** The area inside the axes. */
export interface Plot {
  size: ChartSize;
  left: number;
  right: number;
  top: number;
  bottom: number;
  /** The grid lines of the value axis. */
  shapes: Shape[];
  getY: (value: number) => number;
}

export interface AxisLabel {
  x: number;
  text: string;
}

/** Returns an upper bound for the system fonts, since no renderer's metrics are available. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const emCount = sumBy(Array.from(text), (character) =>
    character.charCodeAt(0) >= FIRST_FULL_WIDTH_CODE ? 1 : 0.62,
  );
  return emCount * fontSize;
}

/** Returns integer ticks that enclose `min` and `max`, with a step of 1, 2 or 5 × 10ⁿ. */
export function createRoundTicks(min: number, max: number, targetStepCount: number): number[] {
  const minStep = Math.max(1, (max - min) / targetStepCount);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10) * magnitude;
  const firstIndex = Math.floor(min / step);
  const stepCount = Math.max(1, Math.ceil(max / step) - firstIndex);
  return Array.from({ length: stepCount + 1 }, (_, index) => (firstIndex + index) * step);
}

export function createCountTicks(counts: readonly number[]): number[] {
  return createRoundTicks(0, Math.max(2, ...counts), 5);
}

export function createLabelShape(
  label: AxisLabel,
  y: number,
  fontSize: number,
  textAnchor: 'middle' | 'end' = 'middle',
): Shape {
  return { kind: 'text', ...label, y, fontSize, textAnchor, fill: 'textSecondary' };
}

/** `ticks` ascend from 0. `topInset` reserves space above the highest tick. */
export function createPlot(size: ChartSize, ticks: readonly number[], topInset = 0): Plot {
  const { width, height, fontSize } = size;
  const maxTick = Math.max(...ticks);
  // At least 2 digits wide, so that the plots of neighboring charts line up.
  const labelWidth = estimateTextWidth(formatInteger(Math.max(10, maxTick)), fontSize);
  const left = labelWidth + VALUE_LABEL_GAP;
  const top = fontSize * 0.8 + topInset;
  const bottom = height - fontSize * 2;
  const getY = (value: number): number => bottom - ((bottom - top) * value) / maxTick;

  const shapes = ticks.flatMap((tick): Shape[] => {
    const y = getY(tick);
    const label = { x: labelWidth, text: formatInteger(tick) };
    return [
      { kind: 'line', x1: left, y1: y, x2: width, y2: y, stroke: 'border', strokeWidth: 1 },
      createLabelShape(label, y + fontSize * 0.35, fontSize, 'end'),
    ];
  });
  return { size, left, right: width, top, bottom, shapes, getY };
}

/** Returns the center of the column at `index`, of `columnCount` that fill the plot. */
export function getColumnX(plot: Plot, index: number, columnCount: number): number {
  return plot.left + ((plot.right - plot.left) * (index + 0.5)) / columnCount;
}

/** Draws every nth of `labels`, counted from the last, with the smallest n that has no overlap. */
export function createAxisLabels({ size }: Plot, labels: readonly AxisLabel[]): Shape[] {
  const boxes = labels.map(({ x, text }) => {
    const halfWidth = estimateTextWidth(text, size.fontSize) / 2;
    return { text, halfWidth, x: clampValue(x, halfWidth, size.width - halfWidth) };
  });

  for (let stride = 1; stride <= boxes.length; stride += 1) {
    const shownBoxes = boxes.filter((_, index) => (boxes.length - 1 - index) % stride === 0);
    const hasOverlap = shownBoxes.some((box, index) => {
      const next = shownBoxes[index + 1];
      return next && box.x + box.halfWidth + size.fontSize / 2 > next.x - next.halfWidth;
    });
    if (hasOverlap) continue;
    const y = size.height - size.fontSize * 0.4;
    return shownBoxes.map(({ x, text }) => createLabelShape({ x, text }, y, size.fontSize));
  }
  return [];
}
