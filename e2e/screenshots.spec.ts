import path from 'node:path';

import { OUTPUT_DIRECTORY } from './harness/environment';
import { defineSceneTests } from './harness/sceneTests';
import { VARIANTS } from './harness/variants';

defineSceneTests(VARIANTS, async (page, scene, variant) => {
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, 'screenshots', variant.name, `${scene.name}.png`),
  });
});
