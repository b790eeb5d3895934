import type { AttackColor } from './attack';
import { COLOR_LABELS } from './labels';

/** "white, red". Returns "" when `colors` is empty. */
export function formatColorSummary(colors: readonly AttackColor[]): string {
  return colors.map((color) => COLOR_LABELS[color].toLowerCase()).join(', ');
}
