import { capitalizeText, formatCount } from './text';
import {
  type Digit,
  DIGITS_BY_GROUP,
  FACE_ZONES,
  LIMB_GROUPS,
  type LimbGroup,
  listGroupZones,
  type Side,
  SIDES,
  type Zone,
} from './zones';

export const LIMB_NOUNS: Record<LimbGroup, string> = { hands: 'hand', feet: 'foot' };

/** "Left index finger" */
export function formatZone(zone: Zone): string {
  return capitalizeText(zone.replaceAll('_', ' '));
}

/** "index", "big" */
function formatShortDigit(digit: Digit): string {
  return digit.replace(/_(finger|toe)$/, '');
}

function formatDigits(group: LimbGroup, digits: readonly Digit[]): string {
  const names = digits.map(formatShortDigit).join(', ');
  if (group === 'hands') return names;
  return `${names} ${digits.length === 1 ? 'toe' : 'toes'}`;
}

function describeLimb(group: LimbGroup, side: Side, digits: readonly Digit[]): string {
  const isWholeLimb = digits.length === DIGITS_BY_GROUP[group].length;
  return `${side} ${isWholeLimb ? LIMB_NOUNS[group] : formatDigits(group, digits)}`;
}

function describeSymmetricDigits(group: LimbGroup, digits: readonly Digit[]): string {
  if (digits.length === DIGITS_BY_GROUP[group].length) return `both ${group}`;
  if (digits.length === 1) return `both ${digits.join().replace('_', ' ')}s`;
  return `${formatDigits(group, digits)} on both ${group}`;
}

function describeGroup(group: LimbGroup, zones: readonly Zone[]): string[] {
  const findDigits = (side: Side): Digit[] =>
    DIGITS_BY_GROUP[group].filter((digit) => zones.includes(`${side}_${digit}`));
  const digitsBySide = { left: findDigits('left'), right: findDigits('right') };
  const affectedSides = SIDES.filter((side) => digitsBySide[side].length > 0);

  if (affectedSides.length === 0) return zones.includes(group) ? [group] : [];
  if (digitsBySide.left.join() === digitsBySide.right.join()) {
    return [describeSymmetricDigits(group, digitsBySide.left)];
  }
  return affectedSides.map((side) => describeLimb(group, side, digitsBySide[side]));
}

function joinGroupPhrases(zones: readonly Zone[], listPhrases: typeof describeGroup): string {
  const phrases = [
    ...LIMB_GROUPS.flatMap((group) => listPhrases(group, zones)),
    ...FACE_ZONES.filter((zone) => zones.includes(zone)),
  ];
  const hasDigitList = phrases.some((phrase) => phrase.includes(','));
  return capitalizeText(phrases.join(hasDigitList ? ' · ' : ', '));
}

/** "Left index, middle" or "Both hands, nose". Returns "" when `zones` is empty. */
export function formatZoneSummary(zones: readonly Zone[]): string {
  return joinGroupPhrases(zones, describeGroup);
}

export const DIGIT_NOUNS: Record<LimbGroup, string> = { hands: 'finger', feet: 'toe' };

function describeGroupBriefly(group: LimbGroup, zones: readonly Zone[]): string[] {
  const phrases = describeGroup(group, zones);
  if (phrases.length <= 1 && !phrases.join().includes(',')) return phrases;
  const digitCount = listGroupZones(group).filter((zone) => zones.includes(zone)).length;
  return [formatCount(digitCount, DIGIT_NOUNS[group])];
}

/** Counts the digits that the full summary would list: "4 fingers, 2 toes, nose". */
export function formatBriefZoneSummary(zones: readonly Zone[]): string {
  return joinGroupPhrases(zones, describeGroupBriefly);
}
