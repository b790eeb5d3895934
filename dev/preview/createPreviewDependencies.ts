import { randomUUID } from 'expo-crypto';

import type { SqlConnection } from '../../src/data/database';
import { noOpAnalytics } from '../../src/platform/analytics';
import { disclaimerCache } from '../../src/platform/disclaimerCache';
import { openSqlConnection } from '../../src/platform/sqlConnection';
import type { AppDependencies } from '../../src/services/dependencies';
import { applyScheduledDiarySetup } from '../demo/applyDiarySetup';
import { standInStore } from '../standIns/standInStore';
import { previewWatchLink } from '../watch/previewWatch';
import { readBlobBytes } from './blobs';
import {
  getPreviewLocale,
  openPreviewSystemSettings,
  previewAuthenticator,
  previewClock,
  previewLifecycle,
  previewLocation,
  previewNetwork,
  previewQuickActions,
  previewReminders,
} from './device';
import { createPreviewFileExchange } from './fileExchange';
import { openPreviewFileStore } from './fileStore';
import { createPreviewPhotoSource } from './photoSource';
import { PreviewDatePicker } from './PreviewDatePicker';
import { previewPrinter } from './printer';
import { drawSamplePhoto } from './samplePhoto';

/** react-native-web's system font. SVG text and the date input inherit it from the body. */
const SYSTEM_FONT_FAMILY = '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

const statementCounts = { started: 0, finished: 0 };

function countStatement<Result>(statementResult: Promise<Result>): Promise<Result> {
  statementCounts.started += 1;
  return statementResult.finally(() => {
    statementCounts.finished += 1;
  });
}

async function openCountingConnection(): Promise<SqlConnection> {
  const connection = await countStatement(openSqlConnection());
  return {
    ...connection,
    execute: (script) => countStatement(connection.execute(script)),
    run: (statement, parameters) => countStatement(connection.run(statement, parameters)),
    select: (statement, parameters) => countStatement(connection.select(statement, parameters)),
  };
}

export async function createPreviewDependencies(): Promise<AppDependencies> {
  const files = await openPreviewFileStore();
  const dependencies: AppDependencies = {
    openConnection: openCountingConnection,
    createId: randomUUID,
    getLocale: getPreviewLocale,
    // console.error would cover the app with the development error overlay.
    logError: (error) => console.warn(error),
    playHaptic: () => undefined,
    openSystemSettings: openPreviewSystemSettings,
    hideSplashScreen: () => undefined,
    setNativeAppearance: () => undefined,
    clock: previewClock,
    lifecycle: previewLifecycle,
    disclaimerCache,
    analytics: noOpAnalytics,
    files,
    fileExchange: createPreviewFileExchange(files),
    printer: previewPrinter,
    photoSource: createPreviewPhotoSource(files),
    location: previewLocation,
    network: previewNetwork,
    temperatureSource: null,
    watchLink: previewWatchLink,
    quickActions: previewQuickActions,
    reminders: previewReminders,
    authenticator: previewAuthenticator,
    DatePicker: PreviewDatePicker,
  };
  await applyScheduledDiarySetup(dependencies, async (photoIndex) =>
    readBlobBytes(await drawSamplePhoto(photoIndex)),
  );

  document.body.style.fontFamily = SYSTEM_FONT_FAMILY;
  window.mittenPreview = {
    getStandIns: standInStore.getState,
    setStandIns: standInStore.setState,
    statementCounts,
  };
  return dependencies;
}
