import type { Page } from '@playwright/test';
import { strToU8, zipSync } from 'fflate';

import { generateDemoDiary } from '../../dev/demo/generateDemoDiary';
import { encodeAttack, getPhotoEntryName } from '../../src/domain/backup/attackFormat';
import { DIARY_SUFFIX, encodeDiaryPrefix } from '../../src/domain/backup/diaryFormat';
import { BUILT_IN_TRIGGERS } from '../../src/domain/trigger';
import { chooseBackupFile, openBackupScreen } from '../harness/backupSteps';
import { NOW_MS, TODAY } from '../harness/environment';
import { setStandIns } from '../harness/preview';
import type { Scene } from '../harness/scene';
import { pressButtons } from '../harness/steps';

const DIARY = generateDemoDiary({ endDay: TODAY - 3, attackCount: 240, hasPhotos: true });
const PHOTOS = DIARY.attacks.flatMap((attack) => attack.photos);

const DIARY_JSON =
  encodeDiaryPrefix({
    ...DIARY,
    exportedAtMs: Date.parse('2027-01-07T20:00:00Z'),
    settings: { unit: 'C', weekStart: 1, locationOn: true, conditionType: null, analyticsOn: true },
    triggers: [...BUILT_IN_TRIGGERS, ...DIARY.triggers],
  }) +
  DIARY.attacks.map((attack) => JSON.stringify(encodeAttack(attack))).join() +
  DIARY_SUFFIX;

const BACKUP_ZIP = zipSync({
  'diary.json': strToU8(DIARY_JSON),
  ...Object.fromEntries(PHOTOS.map((photo) => [getPhotoEntryName(photo), Uint8Array.of(1)])),
});

const LAST_BACKUP = {
  last_backup_time: { epochMs: NOW_MS - 45 * 86_400_000, utcOffsetMinutes: 0 },
};

async function openRestoreScreen(page: Page) {
  await openBackupScreen(page);
  await pressButtons(page, /^Restore from a backup/);
}

async function chooseFile(page: Page, name: string, content: string | Uint8Array) {
  await openRestoreScreen(page);
  await chooseBackupFile(page, name, Buffer.from(content));
  await page.getByRole('button', { name: 'Choose another file' }).waitFor();
}

const chooseZip = (page: Page) => chooseFile(page, 'mitten-backup-2027-01-07.zip', BACKUP_ZIP);

function createBackupScene(name: string, standIns: object, expectedText: RegExp): Scene {
  return {
    name: `backup-${name}`,
    setup: { attackCount: 30 },
    async open(page) {
      await openBackupScreen(page);
      await page.getByText('No backup made yet').waitFor();
      await setStandIns(page, standIns);
      await pressButtons(page, 'Create backup');
      await page.getByText(expectedText).waitFor();
    },
  };
}

export const scenes: Scene[] = [
  {
    name: 'backup-reminder',
    setup: { attackCount: 240 },
    fullHeight: false,
    isTransient: true,
    open: (page) => page.getByText('Back up your diary').scrollIntoViewIfNeeded(),
  },
  {
    name: 'backup-overview',
    setup: { attackCount: 900, rows: { appState: LAST_BACKUP } },
    async open(page) {
      await openBackupScreen(page);
      await page.getByText('Why back up?').waitFor();
    },
  },
  createBackupScene('progress', { database: 'stalled' }, /Creating your backup/),
  createBackupScene('failed', { fileStore: 'disk_full' }, /out of storage/),
  createBackupScene('ready', {}, /Your backup is ready/),
  {
    name: 'backup-ready-missing-photo',
    setup: {
      attackCount: 240,
      rows: {
        statements: [
          {
            sql: "UPDATE photos SET file_path = 'photos/absent.jpg' WHERE id = (SELECT min(id) FROM photos)",
          },
        ],
      },
    },
    async open(page) {
      await openBackupScreen(page);
      await pressButtons(page, 'Create backup');
      await page.getByText(/couldn't be found/).waitFor();
    },
  },
  { name: 'backup-restore-intro', open: openRestoreScreen },
  { name: 'backup-restore-preview', open: chooseZip },
  {
    name: 'backup-restore-missing-photos',
    open: (page) => chooseFile(page, 'diary.json', DIARY_JSON),
  },
  {
    name: 'backup-restore-up-to-date',
    setup: { rows: DIARY },
    open: chooseZip,
  },
  {
    name: 'backup-restore-refused',
    open: (page) =>
      chooseFile(page, 'diary.json', DIARY_JSON.replace(/"severity":\d+/, '"severity":11')),
  },
  {
    name: 'backup-restore-failed',
    async open(page) {
      await chooseZip(page);
      await setStandIns(page, { fileStore: 'disk_full' });
      await pressButtons(page, 'Restore');
      await page.getByText(/out of storage/).waitFor();
    },
  },
  {
    name: 'backup-restore-progress',
    async open(page) {
      await openRestoreScreen(page);
      await setStandIns(page, { database: 'stalled' });
      await chooseBackupFile(page, 'backup.zip', Buffer.from(BACKUP_ZIP));
      await page.getByText('Checking photos…').waitFor();
    },
  },
  {
    name: 'backup-restore-done',
    async open(page) {
      await chooseZip(page);
      await pressButtons(page, 'Restore');
      await page.getByText('Your diary is restored').waitFor();
    },
  },
];
