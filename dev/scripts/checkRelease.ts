// Checks the generated native projects and the release bundles. Needs no platform SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './release/android';
import { checkBundles } from './release/bundles';
import { prebuildCopy } from './release/expo';
import { checkIosProject } from './release/ios';
import { checkWatchTargets } from './release/watch';

async function checkRelease(): Promise<void> {
  const scratchDirectory = mkdtempSync(path.join(tmpdir(), 'mitten-release-'));
  try {
    const projectDirectory = path.join(scratchDirectory, 'project');
    prebuildCopy(projectDirectory);
    await checkAndroidProject(projectDirectory);
    checkIosProject(projectDirectory);
    checkWatchTargets(projectDirectory);
    checkBundles(path.join(scratchDirectory, 'bundles'));
  } finally {
    rmSync(scratchDirectory, { recursive: true });
  }
}

checkRelease().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
