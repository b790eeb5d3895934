import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { REPOSITORY_ROOT, runTool } from './expo';
import { runCheck } from './runCheck';

const PLATFORMS = ['ios', 'android'] as const;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

export function checkBundles(outputDirectory: string): void {
  // Bytecode adds nothing to these checks, and the Hermes compiler does not run on Arm Linux.
  runTool(
    'expo',
    ['export', '--source-maps', '--no-bytecode', '--output-dir', outputDirectory],
    REPOSITORY_ROOT,
  );
  const { fileMetadata } = metadataSchema.parse(
    readJson(path.join(outputDirectory, 'metadata.json')),
  );

  for (const platform of PLATFORMS) {
    // Each source is a path from the repository root, with a leading slash. Assets are included.
    const { sources } = sourceMapSchema.parse(
      readJson(path.join(outputDirectory, `${fileMetadata[platform].bundle}.map`)),
    );

    runCheck(`the ${platform} bundle holds the release entry point`, () => {
      assert.ok(sources.includes('/index.ts'), 'source map does not list /index.ts');
    });

    runCheck(`the ${platform} bundle holds nothing from dev/, test/ or e2e/`, () => {
      assert.deepEqual(
        sources.filter((source) => /^\/(dev|test|e2e)\//.test(source)),
        [],
      );
    });

    runCheck(`the only font in the ${platform} bundle is Ionicons`, () => {
      const fonts = sources.filter((source) => /\.(ttf|otf)$/.test(source));
      assert.deepEqual(
        fonts.map((font) => path.basename(font)),
        ['Ionicons.ttf'],
      );
    });
  }
}
