import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { PBXCopyFilesBuildPhase, PBXNativeTarget, XcodeProject } from '@bacons/xcode';

import appJson from '../../../app.json';
import { runCheck } from './runCheck';

function findTarget(project: XcodeProject, name: string): PBXNativeTarget {
  const target = project.rootObject.props.targets.find(({ props }) => props.name === name);
  assert.ok(PBXNativeTarget.is(target), `Xcode project has no target named ${name}`);
  return target;
}

function listEmbeddedProducts(target: PBXNativeTarget): (string | undefined)[] {
  return target.props.buildPhases
    .filter((phase) => PBXCopyFilesBuildPhase.is(phase))
    .flatMap((phase) => phase.props.files.map((file) => file.props.fileRef?.props.path));
}

export function checkWatchTargets(projectDirectory: string): void {
  const project = XcodeProject.open(
    path.join(projectDirectory, 'ios/Mitten.xcodeproj/project.pbxproj'),
  );
  const phoneApp = findTarget(project, 'Mitten');
  const watchApp = findTarget(project, 'MittenWatchApp');
  const complication = findTarget(project, 'MittenComplication');
  const { version, ios } = appJson.expo;

  runCheck('the phone app embeds the watch app', () => {
    assert.deepEqual(listEmbeddedProducts(phoneApp), ['MittenWatchApp.app']);
  });

  runCheck('the watch app embeds the complication', () => {
    assert.deepEqual(listEmbeddedProducts(watchApp), ['MittenComplication.appex']);
  });

  runCheck('the watch app names the phone app as its companion', () => {
    assert.equal(
      watchApp.getDefaultBuildSetting('INFOPLIST_KEY_WKCompanionAppBundleIdentifier'),
      ios.bundleIdentifier,
    );
  });

  runCheck('the watch bundle identifiers are nested under the phone app', () => {
    assert.deepEqual(
      [watchApp, complication].map((target) =>
        target.getDefaultBuildSetting('PRODUCT_BUNDLE_IDENTIFIER'),
      ),
      [`${ios.bundleIdentifier}.watchkitapp`, `${ios.bundleIdentifier}.watchkitapp.complication`],
    );
  });

  runCheck('the watch targets have the version and build number of the phone app', () => {
    for (const target of [watchApp, complication]) {
      assert.equal(target.getDefaultBuildSetting('MARKETING_VERSION'), version);
      assert.equal(
        String(target.getDefaultBuildSetting('CURRENT_PROJECT_VERSION')),
        ios.buildNumber,
      );
    }
  });

  runCheck('the watch app has an icon', () => {
    const iconPath = 'targets/watch/Assets.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png';
    assert.ok(existsSync(path.join(projectDirectory, iconPath)), `${iconPath} is missing`);
  });
}
