import type { Settings } from '../../settings';
import type { DayRange, EpochDay } from '../../time/calendar';
import type { DateFormatter } from '../../time/dateFormatter';
import type { Paper } from './pageGeometry';

/** What every part of the PDF may depend on. */
export interface PdfContext {
  range: DayRange;
  today: EpochDay;
  paper: Paper;
  settings: Pick<Settings, 'unit' | 'weekStart' | 'conditionType'>;
  dateFormatter: DateFormatter;
}
