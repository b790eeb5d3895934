export function sumBy<Item>(items: readonly Item[], getTerm: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getTerm(item), 0);
}

export function calculateModulo(dividend: number, divisor: number): number {
  return ((dividend % divisor) + divisor) % divisor;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

export function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}
