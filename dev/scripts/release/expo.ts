import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../../..');

const PREBUILD_INPUTS = [
  'app.config.js',
  'app.json',
  'assets',
  'modules',
  'package.json',
  'plugins',
  'targets',
];

/** Runs an installed command-line tool offline and returns its standard output. */
export function runTool(toolName: string, args: string[], workingDirectory: string): string {
  return execFileSync(path.join(REPOSITORY_ROOT, 'node_modules/.bin', toolName), args, {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** Generates ios/ and android/ in a copy, which leaves a developer's own native projects alone. */
export function prebuildCopy(projectDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runTool('expo', ['prebuild', '--clean', '--no-install'], projectDirectory);
}
