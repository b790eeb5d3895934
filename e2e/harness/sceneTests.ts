import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { type Browser, expect, type Page, test } from '@playwright/test';

import { VIEWPORTS } from './environment';
import { collectPageErrors } from './pageErrors';
import { launchApp } from './preview';
import type { Scene } from './scene';
import { applyVariant, growWindow, installInterFont, type Variant } from './variants';

const SCENE_DIRECTORY = path.join(__dirname, '..', 'scenes');

type SceneVisitor = (page: Page, scene: Scene, variant: Variant) => Promise<void>;

interface OpenScene {
  page: Page;
  pageErrors: string[];
}

/** A file that fails to load becomes one failing scene, so the other files still run. */
function loadScenes(fileName: string): Scene[] {
  try {
    const filePath = path.join(SCENE_DIRECTORY, fileName);
    return [...(createRequire(__filename)(filePath) as { scenes: Scene[] }).scenes];
  } catch (cause) {
    const error = new Error(`failed to load scenes from ${fileName}`, { cause });
    return [{ name: path.parse(fileName).name, open: () => Promise.reject(error) }];
  }
}

async function openScene(browser: Browser, scene: Scene, variant: Variant): Promise<OpenScene> {
  const context = await browser.newContext({
    colorScheme: variant.colorScheme,
    viewport: VIEWPORTS[variant.width],
  });
  const page = await context.newPage();
  const pageErrors = collectPageErrors(page, scene.expectedError);
  await installInterFont(page);
  try {
    await launchApp(page, scene.setup);
    await scene.open?.(page);
  } catch (error) {
    // A page error is the usual cause of a failed step.
    expect.soft(pageErrors).toEqual([]);
    throw error;
  }
  // A pointer left over a control would show its hover state.
  await page.mouse.move(0, 0);
  return { page, pageErrors };
}

/** Defines one test per scene and variant. The variants of a scene share one page. */
export function defineSceneTests(variants: readonly Variant[], visitScene: SceneVisitor): void {
  const fileNames = readdirSync(SCENE_DIRECTORY).filter((fileName) => fileName.endsWith('.ts'));

  for (const scene of fileNames.flatMap(loadScenes)) {
    test.describe(scene.name, () => {
      test.describe.configure({ mode: 'serial' });
      let current: OpenScene | undefined;

      async function closeScene(): Promise<void> {
        await current?.page.context().close();
        current = undefined;
      }
      test.afterAll(closeScene);

      for (const variant of variants) {
        test(variant.name, async ({ browser }) => {
          if (scene.isTransient) await closeScene();
          current ??= await openScene(browser, scene, variant);
          await applyVariant(current.page, variant);
          if (scene.fullHeight !== false) await growWindow(current.page, variant);
          await visitScene(current.page, scene, variant);
          expect(current.pageErrors).toEqual([]);
        });
      }
    });
  }
}
