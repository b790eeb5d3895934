import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { z } from 'zod';

import { runTool } from './expo';
import { runCheck } from './runCheck';

const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
// expo-dev-launcher adds this key, and a build phase that removes it from release builds.
const DEV_LAUNCHER_USAGE_KEY = 'NSLocalNetworkUsageDescription';

const accessedApisSchema = z.array(z.object({ NSPrivacyAccessedAPIType: z.string() }));

function readPlist(filePath: string): Record<string, unknown> {
  return z.record(z.string(), z.unknown()).parse(plist.parse(readFileSync(filePath, 'utf8')));
}

/** Returns the Swift source through which the app registers its Expo modules. */
function generateModulesProvider(projectDirectory: string, packageNames: string[]): string {
  const outputPath = path.join(projectDirectory, 'ExpoModulesProvider.swift');
  runTool(
    'expo-modules-autolinking',
    [
      'generate-modules-provider',
      '--platform',
      'apple',
      '--target',
      outputPath,
      '--packages',
      ...packageNames,
    ],
    projectDirectory,
  );
  return readFileSync(outputPath, 'utf8');
}

export function checkIosProject(projectDirectory: string): void {
  const appDirectory = path.join(projectDirectory, 'ios/Mitten');
  const infoPlist = readPlist(path.join(appDirectory, 'Info.plist'));
  const privacyManifest = readPlist(path.join(appDirectory, 'PrivacyInfo.xcprivacy'));

  runCheck('iOS declares only the expected permissions', () => {
    const usageKeys = Object.keys(infoPlist).filter(
      (key) => key.endsWith('UsageDescription') && key !== DEV_LAUNCHER_USAGE_KEY,
    );
    assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
  });

  runCheck('iOS permission texts are not library defaults', () => {
    for (const key of EXPECTED_USAGE_KEYS) assert.match(String(infoPlist[key]), /^Mitten /);
  });

  runCheck('iOS release builds drop the local network keys', () => {
    const xcodeProject = readFileSync(`${appDirectory}.xcodeproj/project.pbxproj`, 'utf8');
    assert.match(String(infoPlist[DEV_LAUNCHER_USAGE_KEY]), /^Expo Dev Launcher/);
    assert.ok(
      xcodeProject.includes('Strip Local Network Keys for Release'),
      'build phase is missing',
    );
  });

  runCheck('iOS asks for approximate location', () => {
    assert.equal(infoPlist.NSLocationDefaultAccuracyReduced, true);
  });

  runCheck('iOS has no background modes', () => {
    assert.equal(infoPlist.UIBackgroundModes, undefined);
  });

  runCheck('iOS does not expose Documents to file sharing', () => {
    assert.ok(!infoPlist.UIFileSharingEnabled, 'UIFileSharingEnabled is set');
  });

  runCheck('iOS has no push or other entitlement', () => {
    assert.deepEqual(readPlist(path.join(appDirectory, 'Mitten.entitlements')), {});
  });

  runCheck('iOS privacy manifest declares no tracking and no collected data', () => {
    assert.equal(privacyManifest.NSPrivacyTracking, false);
    assert.deepEqual(privacyManifest.NSPrivacyTrackingDomains, []);
    assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, []);
  });

  runCheck('iOS privacy manifest declares the required-reason APIs', () => {
    const accessedApis = accessedApisSchema.parse(privacyManifest.NSPrivacyAccessedAPITypes);
    assert.deepEqual(
      accessedApis.map((api) => api.NSPrivacyAccessedAPIType).sort(),
      ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'].map(
        (category) => `NSPrivacyAccessedAPICategory${category}`,
      ),
    );
  });

  runCheck('iOS autolinking registers the watch and backup exclusion modules', () => {
    const provider = generateModulesProvider(projectDirectory, [
      'mitten-watch',
      'mitten-backup-exclusion',
    ]);
    assert.match(provider, /MittenWatchModule\.self/);
    assert.match(provider, /WatchAppDelegateSubscriber\.self/);
    assert.match(provider, /BackupExclusionAppDelegateSubscriber\.self/);
  });
}
