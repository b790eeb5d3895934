import Papa from 'papaparse';

import { BAND_LABELS, COLOR_LABELS } from '../labels';
import { convertFromCelsius, type TemperatureUnit } from '../temperature';
import { formatIsoTime } from '../time/zonedTime';
import { formatZone } from '../zoneSummary';
import { formatReliefEntry, type LabeledAttack } from './labeledAttack';

type Cell = string | number | boolean | null;

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_ENDING = '\r\n';
const LIST_SEPARATOR = ';';

const UNPARSE_CONFIG: Papa.UnparseConfig = {
  newline: LINE_ENDING,
  // The pattern behind `escapeFormulae: true` does not match a cell of several lines.
  escapeFormulae: /^[=+\-@\t\r]/,
  // Spreadsheets in many locales split an unquoted cell at a semicolon.
  quotes: (cell: Cell) => typeof cell === 'string' && cell.includes(LIST_SEPARATOR),
};

function formatList(items: readonly string[]): string {
  return items.map((item) => item.replaceAll(LIST_SEPARATOR, ',')).join(LIST_SEPARATOR);
}

function roundTemperature(tempC: number | null, unit: TemperatureUnit): number | null {
  return tempC === null ? null : Number(convertFromCelsius(tempC, unit).toFixed(2));
}

const COLUMNS: Record<string, (attack: LabeledAttack) => Cell> = {
  id: (attack) => attack.id,
  started_at: (attack) => formatIsoTime(attack.startedAt),
  source: (attack) => attack.source,
  incomplete: (attack) => attack.incomplete,
  zones: (attack) => formatList(attack.zones.map(formatZone)),
  colors: (attack) => formatList(attack.colors.map((color) => COLOR_LABELS[color])),
  duration: (attack) => attack.durationBand && BAND_LABELS[attack.durationBand],
  rewarming: (attack) => attack.rewarmBand && BAND_LABELS[attack.rewarmBand],
  severity: (attack) => attack.severity,
  numbness: (attack) => attack.numbness,
  function_loss: (attack) => attack.functionLoss,
  temperature_c: (attack) => roundTemperature(attack.temperature.tempC, 'C'),
  temperature_f: (attack) => roundTemperature(attack.temperature.tempC, 'F'),
  temperature_status: (attack) => attack.temperature.status,
  relief: (attack) => formatList(attack.reliefEntries.map(formatReliefEntry)),
  triggers: (attack) => formatList(attack.triggerLabels),
  medications: (attack) => formatList(attack.medicationLabels),
  photo_count: (attack) => attack.photos.length,
  notes: (attack) => attack.notes,
};

function formatRows(rows: Cell[][]): string {
  return Papa.unparse(rows, UNPARSE_CONFIG) + LINE_ENDING;
}

export function formatCsvHeader(): string {
  return BYTE_ORDER_MARK + formatRows([Object.keys(COLUMNS)]);
}

/** `attacks` must not be empty. */
export function formatCsvRows(attacks: readonly LabeledAttack[]): string {
  const cellGetters = Object.values(COLUMNS);
  return formatRows(attacks.map((attack) => cellGetters.map((getCell) => getCell(attack))));
}
