import { ATTACK_COLORS, type AttackColor } from '../attack';
import { type Zone, ZONES } from '../zones';

export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** Selects all of `toggledZones`, or clears them when all are selected. */
export function toggleZones(zones: readonly Zone[], toggledZones: readonly Zone[]): Zone[] {
  const shouldSelect = !toggledZones.every((zone) => zones.includes(zone));
  return ZONES.filter((zone) =>
    toggledZones.includes(zone) ? shouldSelect : zones.includes(zone),
  );
}

/** `none_noticed` excludes the other colors. */
export function toggleColor(colors: readonly AttackColor[], color: AttackColor): AttackColor[] {
  const compatibleColors = colors.filter(
    (other) => (other === 'none_noticed') === (color === 'none_noticed'),
  );
  const nextColors = toggleValue(compatibleColors, color);
  return ATTACK_COLORS.filter((other) => nextColors.includes(other));
}
