import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The production browser build, made once for all the tests. */
export default function buildApp(project) {
  const directory = mkdtempSync(join(tmpdir(), 'attendance-app-'));
  execFileSync('npm', ['run', 'build', '-w', 'app', '--', '--outDir', directory], {
    env: { ...process.env, NODE_ENV: 'production' },
    shell: process.platform === 'win32',
    // Its warnings are about speed on a busy machine. A failure's error holds all that it printed.
    stdio: 'pipe',
  });
  project.provide('appDirectory', directory);
  return () => rmSync(directory, { recursive: true });
}
