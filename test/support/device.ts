import { randomUUID } from 'node:crypto';

import { createMemoryFileStore } from '../../dev/node/memoryFileStore';
import { createSqlJsConnection, createSqlJsDatabase } from '../../dev/node/sqlJsConnection';
import { listAttackBatch } from '../../src/data/attackQueries';
import { upsertAttacks } from '../../src/data/attackWrites';
import { upsertCheckIns } from '../../src/data/checkIns';
import type { SqlConnection, SqlTask } from '../../src/data/database';
import { upsertMedications } from '../../src/data/medications';
import { updateSettings } from '../../src/data/settings';
import { upsertTriggers } from '../../src/data/triggers';
import type { Attack } from '../../src/domain/attack';
import type { CheckIn } from '../../src/domain/checkIn';
import type { Medication } from '../../src/domain/medication';
import type { DeviceLocale, Settings } from '../../src/domain/settings';
import { ALL_DAYS } from '../../src/domain/time/calendar';
import type { Trigger } from '../../src/domain/trigger';
import type { AppDependencies } from '../../src/services/dependencies';
import { openDiary } from '../../src/services/openDiary';
import { startServices } from '../../src/services/startServices';
import {
  createFakeClock,
  createFakeLifecycle,
  createFakeLocation,
  createFakeNetwork,
  createFakePhotoSource,
  createFakeQuickActions,
  createFakeReminders,
  createFakeWatchLink,
  JPEG_BYTES,
} from './fakes';

const DEFAULT_LOCALE: DeviceLocale = {
  languageTag: 'en-GB',
  regionCode: 'GB',
  uses24HourClock: true,
  temperatureUnit: 'C',
  firstWeekday: 1,
};

export interface DeviceOptions {
  now?: string;
  timeZone?: string;
  locale?: Partial<DeviceLocale>;
  /** Leaves the database empty, as after an install. */
  isFirstRun?: boolean;
  databaseBytes?: Uint8Array;
  settings?: Partial<Settings>;
  /** Their photo files are created too. */
  attacks?: Attack[];
  triggers?: Trigger[];
  medications?: Medication[];
  checkIns?: CheckIn[];
  dependencies?: Partial<AppDependencies>;
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/** A simulated phone. Its database, files and fakes outlive the app, so a test can restart it. */
export async function createTestDevice(options: DeviceOptions = {}) {
  const sqlite = await createSqlJsDatabase(options.databaseBytes);
  const directConnection = createSqlJsConnection(sqlite);
  const files = createMemoryFileStore();
  const locale = { ...DEFAULT_LOCALE, ...options.locale };
  let isDisclaimerCached = false;
  let failingPattern: RegExp | null = null;

  function checkStatement(statement: string) {
    if (failingPattern?.test(statement)) throw new Error('database or disk is full');
  }

  const connection: SqlConnection = {
    ...directConnection,
    async execute(script) {
      checkStatement(script);
      return directConnection.execute(script);
    },
    async run(statement, parameters) {
      checkStatement(statement);
      return directConnection.run(statement, parameters);
    },
    async select(statement, parameters) {
      checkStatement(statement);
      return directConnection.select(statement, parameters);
    },
  };

  const device = {
    openConnection: jest.fn(async () => connection),
    createId: () => randomUUID(),
    getLocale: () => locale,
    logError: jest.fn(),
    playHaptic: jest.fn(),
    openSystemSettings: jest.fn(async () => undefined),
    hideSplashScreen: jest.fn(),
    setNativeAppearance: jest.fn(),
    clock: createFakeClock(
      options.now ?? '2026-01-18T12:00:00Z',
      options.timeZone ?? 'Europe/London',
    ),
    lifecycle: createFakeLifecycle(),
    disclaimerCache: {
      isAccepted: async () => isDisclaimerCached,
      async setAccepted(isAccepted: boolean) {
        isDisclaimerCached = isAccepted;
      },
    },
    analytics: { track: jest.fn() },
    files,
    fileExchange: {
      shareFile: jest.fn(async () => undefined),
      pickFile: jest.fn(async () => null),
    },
    // The "PDF" holds the HTML, so that a test can read what was printed.
    printer: {
      printToPdf: jest.fn(async (html: string) => files.createTemporaryFile(Buffer.from(html))),
    },
    photoSource: createFakePhotoSource(files),
    location: createFakeLocation(),
    network: createFakeNetwork(),
    temperatureSource: null,
    watchLink: createFakeWatchLink(),
    quickActions: createFakeQuickActions(),
    reminders: createFakeReminders(),
    authenticator: {
      isAvailable: jest.fn(async () => true),
      authenticate: jest.fn(async () => 'success'),
    },
    DatePicker: jest.fn(() => null),
    ...options.dependencies,

    sqlite,
    /** Makes the app's matching statements fail as on a full disk. Null ends the fault. */
    failStatements(pattern: RegExp | null) {
      failingPattern = pattern;
    },
    /** Runs `task` outside the app, which is not notified. */
    runSql: <Result>(task: SqlTask<Result>) => task(directConnection),
    listFilePaths: () => [...files.storedFiles.keys()].sort(),
    /** Returns up to 500 attacks, oldest first. */
    listAttacks: () => listAttackBatch(directConnection, ALL_DAYS, undefined),
  };

  if (!options.isFirstRun && !options.databaseBytes) {
    const database = await openDiary(directConnection, locale);
    await database.write(async (sql) => {
      await updateSettings(sql, { disclaimerAccepted: true, ...options.settings });
      await upsertTriggers(sql, options.triggers ?? []);
      await upsertMedications(sql, options.medications ?? []);
      await upsertCheckIns(sql, options.checkIns ?? []);
      await upsertAttacks(sql, options.attacks ?? []);
    });
    for (const photo of options.attacks?.flatMap((attack) => attack.photos) ?? []) {
      files.storedFiles.set(photo.filePath, JPEG_BYTES);
    }
  }
  return device;
}

/** Starts the services without the screens, for tests that run in plain Node. */
export async function createTestServices(options?: DeviceOptions) {
  const device = await createTestDevice(options);
  return { device, services: await startServices(device) };
}
