import AsyncStorage from '@react-native-async-storage/async-storage';

import { defineStateEntry } from '../../src/data/appState';
import type { Database } from '../../src/data/database';
import { deleteAllRows, insertInitialRows } from '../../src/data/diaryReset';
import { getSettings, updateSettings } from '../../src/data/settings';
import { createDefaultSettings } from '../../src/domain/settings';
import { getLocalDay, getMinuteOfDay } from '../../src/domain/time/zonedTime';
import { getCurrentTime } from '../../src/services/currentTime';
import type { AppDependencies } from '../../src/services/dependencies';
import { openDiary } from '../../src/services/openDiary';
import { DIARY_SETUP_STORAGE_KEY, type DiarySetup } from './diarySetup';
import { type DemoDiary, generateDemoDiary } from './generateDemoDiary';
import { insertDemoDiary } from './insertDemoDiary';

/** Returns the JPEG of the sample photo with this index. */
export type PhotoPainter = (photoIndex: number) => Promise<Uint8Array>;

async function applyDiarySetup(
  database: Database,
  { clock, files, getLocale }: AppDependencies,
  { shouldClear = false, attackCount = 0, settings = {}, rows = {} }: DiarySetup,
  drawPhoto: PhotoPainter | null,
): Promise<void> {
  async function insertWithPhotos(diary: Partial<DemoDiary>): Promise<void> {
    await insertDemoDiary(database, diary);
    if (drawPhoto === null) return;
    const photos = (diary.attacks ?? []).flatMap((attack) => attack.photos);
    for (const [photoIndex, { filePath }] of photos.entries()) {
      const writer = await files.openWriter(filePath);
      await writer.write(await drawPhoto(photoIndex));
      await writer.close();
    }
  }

  if (shouldClear) {
    await database.write(async (sql) => {
      await deleteAllRows(sql);
      await insertInitialRows(sql, createDefaultSettings(getLocale()));
    });
  }
  if (attackCount > 0) {
    const now = getCurrentTime(clock);
    await insertWithPhotos(
      generateDemoDiary({
        attackCount,
        endDay: getLocalDay(now),
        endMinuteOfDay: getMinuteOfDay(now),
        utcOffsetMinutes: now.utcOffsetMinutes,
        hasPhotos: drawPhoto !== null,
      }),
    );
  }
  await insertWithPhotos(rows);
  await database.write(async (sql) => {
    await updateSettings(sql, settings);
    for (const [name, value] of Object.entries(rows.appState ?? {})) {
      await defineStateEntry(name).setValue(sql, value);
    }
    for (const statement of rows.statements ?? []) {
      await sql.run(statement.sql, statement.parameters);
    }
  });
}

export function scheduleDiarySetup(setup: DiarySetup): Promise<void> {
  return AsyncStorage.setItem(DIARY_SETUP_STORAGE_KEY, JSON.stringify(setup));
}

/**
 * Applies the set-up that the previous launch scheduled. It runs before the app opens the database,
 * so the two never share a connection. Without `drawPhoto`, the demo diary has no photos.
 */
export async function applyScheduledDiarySetup(
  dependencies: AppDependencies,
  drawPhoto: PhotoPainter | null,
): Promise<void> {
  const json = await AsyncStorage.getItem(DIARY_SETUP_STORAGE_KEY);
  if (json === null) return;
  await AsyncStorage.removeItem(DIARY_SETUP_STORAGE_KEY);

  const database = await openDiary(await dependencies.openConnection(), dependencies.getLocale());
  try {
    await applyDiarySetup(database, dependencies, JSON.parse(json) as DiarySetup, drawPhoto);
    const { disclaimerAccepted } = await database.read(getSettings);
    await dependencies.disclaimerCache.setAccepted(disclaimerAccepted);
  } finally {
    await database.close();
  }
}
