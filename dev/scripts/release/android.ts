import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';
import { z } from 'zod';

import { runTool } from './expo';
import { runCheck } from './runCheck';

const { getMainApplicationMetaDataValue, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

const packageListSchema = z.object({
  dependencies: z.record(z.string(), z.object({ root: z.string() })),
});
const expoPackageListSchema = z.record(z.string(), z.object({ path: z.string() }));

/** Covers the autolinked npm packages. Their Maven dependencies are visible only to Gradle. */
async function readLibraryManifests(projectDirectory: string): Promise<AndroidManifest[]> {
  const runAutolinking = (command: string): unknown =>
    JSON.parse(
      runTool(
        'expo-modules-autolinking',
        [command, '--platform', 'android', '--json'],
        projectDirectory,
      ),
    );
  const expoPackages = expoPackageListSchema.parse(runAutolinking('search'));
  const { dependencies } = packageListSchema.parse(runAutolinking('react-native-config'));
  const manifestPaths = [
    ...Object.values(expoPackages).map((expoPackage) => expoPackage.path),
    ...Object.values(dependencies).map((dependency) => dependency.root),
  ].map((packageRoot) => path.join(packageRoot, 'android/src/main/AndroidManifest.xml'));
  return Promise.all(manifestPaths.filter(existsSync).map(readAndroidManifestAsync));
}

function listMergedPermissions(manifests: AndroidManifest[]): string[] {
  const permissions = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(permissions.map(({ $ }) => $['android:name']));
  for (const { $ } of permissions) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].sort();
}

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const sourceDirectory = path.join(projectDirectory, 'android/app/src/main');
  const appManifest = await readAndroidManifestAsync(
    path.join(sourceDirectory, 'AndroidManifest.xml'),
  );
  const libraryManifests = await readLibraryManifests(projectDirectory);
  const application = getMainApplicationOrThrow(appManifest);
  const mainActivity = await AndroidConfig.Paths.getMainActivityAsync(projectDirectory);

  runCheck('Android requests only the expected permissions', () => {
    assert.deepEqual(
      listMergedPermissions([appManifest, ...libraryManifests]),
      EXPECTED_PERMISSIONS,
    );
  });

  runCheck('Android requests storage access only up to API 28', () => {
    const permission = appManifest.manifest['uses-permission']?.find(({ $ }) =>
      $['android:name'].endsWith('.WRITE_EXTERNAL_STORAGE'),
    );
    const attributes: Record<string, string | undefined> = { ...permission?.$ };
    assert.equal(attributes['android:maxSdkVersion'], '28');
  });

  runCheck('Android backup is disabled', () => {
    assert.equal(application.$['android:allowBackup'], 'false');
  });

  runCheck('Android excludes app data from cloud backup and device transfer', () => {
    assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
    const rules = readFileSync(
      path.join(sourceDirectory, 'res/xml/data_extraction_rules.xml'),
      'utf8',
    );
    for (const section of ['cloud-backup', 'device-transfer']) {
      for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) {
        assert.match(
          rules,
          new RegExp(`<${section}>.*<exclude domain="${domain}".*</${section}>`, 's'),
        );
      }
    }
  });

  runCheck('Android does not register with Firebase', () => {
    assert.equal(
      getMainApplicationMetaDataValue(appManifest, 'firebase_messaging_auto_init_enabled'),
      'false',
    );
  });

  runCheck('Android takes no Recents screenshot', () => {
    assert.match(mainActivity.contents, /setRecentsScreenshotEnabled\(false\)/);
  });
}
