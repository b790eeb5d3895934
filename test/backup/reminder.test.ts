import { upsertAttacks } from '../../src/data/attackWrites';
import { dismissBackupReminder, loadBackupReminder } from '../../src/services/backup/backupStatus';
import { createBackup, recordBackupSaved } from '../../src/services/backup/createBackup';
import { getToday } from '../../src/services/currentTime';
import { buildAttack, buildCheckIn } from '../support/builders';
import { createTestServices } from '../support/device';
import { listQueryPlanSteps } from '../support/listQueryPlanSteps';
import { buildDiaryJson, restoreBytes, type TestDiary } from './support';

const OLD_ATTACK = buildAttack({ startedAt: '2025-06-01T08:00:00Z' });

async function isDueOn({ device }: TestDiary, isoDate: string) {
  device.clock.setTime(`${isoDate}T12:00:00Z`);
  return (await device.runSql((sql) => loadBackupReminder(sql, getToday(device.clock)))) !== null;
}

async function createBackedUpDiary() {
  const diary = await createTestServices({ now: '2026-01-01T12:00:00Z', attacks: [OLD_ATTACK] });
  await recordBackupSaved(diary.services, await createBackup(diary.services));
  return diary;
}

test('is never due for an empty diary', async () => {
  expect(await isDueOn(await createTestServices(), '2030-01-01')).toBe(false);
});

test.each([
  ['attack', { attacks: [buildAttack({ startedAt: '2026-01-01T08:00:00Z' })] }],
  ['check-in', { checkIns: [buildCheckIn('2026-01-01')] }],
])('is due 30 days after the first %s', async (_, options) => {
  const diary = await createTestServices(options);

  expect(await isDueOn(diary, '2026-01-30')).toBe(false);
  expect(await isDueOn(diary, '2026-01-31')).toBe(true);
});

test('is not due while the last backup holds every entry', async () => {
  expect(await isDueOn(await createBackedUpDiary(), '2027-01-01')).toBe(false);
});

test('is due 30 days after an attack that followed the backup on the same day', async () => {
  const diary = await createBackedUpDiary();
  const attack = buildAttack({ startedAt: '2026-01-01T13:00:00Z' });
  await diary.device.runSql((sql) => upsertAttacks(sql, [attack]));

  expect(await isDueOn(diary, '2026-01-30')).toBe(false);
  expect(await isDueOn(diary, '2026-01-31')).toBe(true);
});

test('is due again 30 days after a dismissal', async () => {
  const diary = await createTestServices({ now: '2026-01-01T12:00:00Z', attacks: [OLD_ATTACK] });

  await dismissBackupReminder(diary.services);

  expect(await isDueOn(diary, '2026-01-30')).toBe(false);
  expect(await isDueOn(diary, '2026-01-31')).toBe(true);
});

test('is not due after a restore into an empty diary', async () => {
  const diary = await createTestServices();

  await restoreBytes(diary, buildDiaryJson([OLD_ATTACK]));

  expect(await isDueOn(diary, '2026-01-18')).toBe(false);
});

test('scans no table', async () => {
  const { device } = await createBackedUpDiary();

  const planSteps = await listQueryPlanSteps(device, (sql) => loadBackupReminder(sql, 0));

  expect(planSteps.join('\n')).toMatch(/SEARCH attacks .*local_day>/);
  expect(planSteps.join('\n')).not.toMatch(/SCAN (attacks|check_ins)/);
});
