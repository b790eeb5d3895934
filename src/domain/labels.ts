import type { AttackColor, DurationBand, ReliefMeasure, ReliefOutcome, RewarmBand } from './attack';
import type { ConditionType } from './settings';

// Screens, the PDF and the CSV all use these words.

export const NOT_RECORDED_LABEL = 'Not recorded';

export const DISCLAIMER_TITLE = 'Not a medical device';
export const DISCLAIMER_TEXT =
  "Mitten is a personal journal. It doesn't diagnose, treat or give medical advice. Talk to a clinician about your symptoms.";

export const COLOR_LABELS: Record<AttackColor, string> = {
  white: 'White',
  blue: 'Blue',
  red: 'Red',
  none_noticed: "Didn't notice",
};

export const BAND_LABELS: Record<DurationBand | RewarmBand, string> = {
  under_5_min: '<5 min',
  '5_to_15_min': '5–15 min',
  '15_to_30_min': '15–30 min',
  '30_to_60_min': '30–60 min',
  '1_to_2_h': '1–2 h',
  over_2_h: '>2 h',
  over_60_min: '>60 min',
  still_cold: 'Still cold',
};

export const RELIEF_MEASURE_LABELS: Record<ReliefMeasure, string> = {
  warm_water: 'Warm water',
  gloves: 'Gloves',
  moving_indoors: 'Moving indoors',
  arm_swinging: 'Arm swinging',
  massage: 'Massage',
  medication: 'Medication',
  other: 'Other',
};

export const RELIEF_OUTCOME_LABELS: Record<ReliefOutcome, string> = {
  helped: 'Helped',
  no_help: "Didn't help",
  unsure: 'Unsure',
};

export const CONDITION_TYPE_LABELS: Record<ConditionType, string> = {
  primary: 'Primary',
  secondary: 'Secondary',
  unsure: 'Unsure',
};
