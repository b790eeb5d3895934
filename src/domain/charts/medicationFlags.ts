import { createLabelShape, estimateTextWidth, type Plot } from './axes';
import type { ChartSize, Shape } from './shapes';

/** A label above the lines numbered firstNumber to lastNumber. */
interface Flag {
  firstNumber: number;
  lastNumber: number;
  text: string;
  left: number;
  right: number;
}

export function getFlagHeight({ fontSize }: ChartSize): number {
  return fontSize * 1.5;
}

function createFlag(
  size: ChartSize,
  positions: readonly number[],
  firstNumber: number,
  lastNumber: number,
): Flag {
  const firstX = positions[firstNumber - 1] ?? 0;
  const lastX = positions[lastNumber - 1] ?? 0;
  const text = firstNumber === lastNumber ? `${firstNumber}` : `${firstNumber}–${lastNumber}`;
  const contentWidth = Math.max(lastX - firstX, estimateTextWidth(text, size.fontSize));
  const width = contentWidth + size.fontSize * 0.9;
  const right = Math.min(size.width, (firstX + lastX + width) / 2);
  return { firstNumber, lastNumber, text, left: right - width, right };
}

/** Draws a numbered line at each of `positions`, which ascend. Flags that would overlap merge. */
export function createMedicationFlags(plot: Plot, positions: readonly number[]): Shape[] {
  const { size } = plot;
  const flags: Flag[] = [];
  for (let number = 1; number <= positions.length; number += 1) {
    let flag = createFlag(size, positions, number, number);
    for (let last = flags.at(-1); last && last.right >= flag.left; last = flags.at(-1)) {
      flags.pop();
      flag = createFlag(size, positions, last.firstNumber, number);
    }
    flags.push(flag);
  }

  const height = getFlagHeight(size);
  const lines = positions.map((x): Shape => ({
    kind: 'line',
    x1: x,
    y1: height,
    x2: x,
    y2: plot.bottom,
    stroke: 'outline',
    strokeWidth: 1,
  }));
  const labels = flags.flatMap(({ text, left, right }): Shape[] => [
    {
      kind: 'rect',
      x: left,
      y: 0,
      width: right - left,
      height,
      rx: height / 2,
      fill: 'figureFill',
    },
    {
      ...createLabelShape({ x: (left + right) / 2, text }, size.fontSize * 1.1, size.fontSize),
      fill: 'textPrimary',
    },
  ]);
  return [...lines, ...labels];
}
