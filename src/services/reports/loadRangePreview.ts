import { countAttacks, findFirstEntryDay, findLastAttackDay } from '../../data/attackQueries';
import { countCheckIns } from '../../data/checkIns';
import type { Sql } from '../../data/database';
import { countPhotos } from '../../data/photoQueries';
import { listReports } from '../../data/reports';
import {
  getFirstUnreportedDay,
  listRangeChoices,
  type RangeChoice,
  type RangeContext,
  type RangeSelection,
  resolveRangeSelection,
} from '../../domain/reports/reportRange';
import type { DayRange, EpochDay } from '../../domain/time/calendar';

/** What a report of the selected range would hold. */
export interface RangePreview {
  choices: RangeChoice[];
  selectedChoice: RangeChoice;
  range: DayRange;
  attackCount: number;
  checkInCount: number;
  photoCount: number;
}

export async function loadRangePreview(
  sql: Sql,
  selection: RangeSelection,
  { today, timeZone }: { today: EpochDay; timeZone: string },
): Promise<RangePreview> {
  const lastPdf = (await listReports(sql)).find((report) => report.kind === 'pdf');
  const context: RangeContext = {
    today,
    firstEntryDay: await findFirstEntryDay(sql),
    lastAttackDay: await findLastAttackDay(sql),
    firstUnreportedDay: lastPdf ? getFirstUnreportedDay(lastPdf, timeZone) : null,
  };
  const range = resolveRangeSelection(selection, context);
  return {
    choices: listRangeChoices(context),
    selectedChoice: selection.choice,
    range,
    attackCount: await countAttacks(sql, range),
    checkInCount: await countCheckIns(sql, range),
    photoCount: await countPhotos(sql, range),
  };
}
