import { listCheckIns } from '../../src/data/checkIns';
import { ALL_DAYS, formatIsoDate } from '../../src/domain/time/calendar';
import { press } from '../support/app';
import type { TestDevice } from '../support/device';

export const SORE_CHECKBOX = 'Sore on a finger or toe';

export function selectScore(score: number) {
  return press('radio', `Daily score ${score}`);
}

export async function listStoredCheckIns(device: TestDevice) {
  const checkIns = await device.runSql((sql) => listCheckIns(sql, ALL_DAYS));
  return checkIns.map(({ day, score, hasSore }) => ({ date: formatIsoDate(day), score, hasSore }));
}
