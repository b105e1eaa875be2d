import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';

export const ROOT = resolve(import.meta.dirname, '../..');
export const APP = join(ROOT, 'app');

export const read = (...path) => readFileSync(resolve(APP, ...path), 'utf8');

export async function run(command, args, { cwd = APP, env = {} } = {}) {
  const { stdout } = await promisify(execFile)(command, args, {
    cwd,
    env: {
      ...process.env,
      NODE_ENV: 'development',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...env,
    },
  });
  return stdout;
}

export const runTool = (script, args, options?) =>
  run(process.execPath, [join(ROOT, 'node_modules', script), ...args], options);

export const expo = (args, options?) => runTool('expo/bin/cli', args, options);

/** Inside the repository, where a copy of the app finds the installed packages. */
export async function scratchFolder() {
  await mkdir(join(ROOT, 'dist'), { recursive: true });
  const folder = await mkdtemp(join(ROOT, 'dist/native-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}
