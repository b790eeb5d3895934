export const SIDES = ['left', 'right'] as const;
export type Side = (typeof SIDES)[number];

const FINGERS = ['thumb', 'index_finger', 'middle_finger', 'ring_finger', 'little_finger'] as const;
const TOES = ['big_toe', 'second_toe', 'third_toe', 'fourth_toe', 'little_toe'] as const;
export type Digit = (typeof FINGERS)[number] | (typeof TOES)[number];
export type DigitZone = `${Side}_${Digit}`;

export const FACE_ZONES = ['nose', 'ears', 'lips'] as const;
export type FaceZone = (typeof FACE_ZONES)[number];

/** The groups that have digits. The watch also records them as coarse zones. */
export const LIMB_GROUPS = ['hands', 'feet'] as const;
export type LimbGroup = (typeof LIMB_GROUPS)[number];

export type Zone = DigitZone | FaceZone | LimbGroup;

export const DIGITS_BY_GROUP: Record<LimbGroup, readonly Digit[]> = { hands: FINGERS, feet: TOES };

/** Returns the 5 zones of one hand or foot, from the thumb or big toe outwards. */
export function listDigitZones(group: LimbGroup, side: Side): DigitZone[] {
  return DIGITS_BY_GROUP[group].map((digit): DigitZone => `${side}_${digit}`);
}

export function listGroupZones(group: LimbGroup): DigitZone[] {
  return SIDES.flatMap((side) => listDigitZones(group, side));
}

/** The index of a zone is its bit in the database's zone_mask. Append only; never reorder. */
export const ZONES: readonly Zone[] = [
  ...listGroupZones('hands'),
  ...listGroupZones('feet'),
  ...FACE_ZONES,
  ...LIMB_GROUPS,
];

export function isCoarseZone(zone: Zone): zone is LimbGroup {
  return zone === 'hands' || zone === 'feet';
}

export function hasSpecificZone(zones: readonly Zone[]): boolean {
  return zones.some((zone) => !isCoarseZone(zone));
}

/** Sorts `zones`, and drops each coarse zone whose group has a specific digit. */
export function normalizeZones(zones: readonly Zone[]): Zone[] {
  const isReplaced = (zone: Zone): boolean =>
    isCoarseZone(zone) && listGroupZones(zone).some((digitZone) => zones.includes(digitZone));
  return ZONES.filter((zone) => zones.includes(zone) && !isReplaced(zone));
}
