import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';

export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'attendance-deploy-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

/** A file of deploy/, changed only as an operator would change it for their own machines. */
export async function adapted(path, changes: Record<string, string> = {}) {
  let text = await readFile(`deploy/${path}`, 'utf8');
  for (const [before, after] of Object.entries(changes)) {
    expect(text).toContain(before);
    text = text.replaceAll(before, after);
  }
  return text;
}

export async function runDuringTest(program, args, env = {}) {
  const child = spawn(program, args, {
    env: { ...process.env, ...env },
    stdio: process.env.SHOW_SERVER_LOG ? 'inherit' : 'ignore',
  });
  await once(child, 'spawn');
  const exit = once(child, 'exit');
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exit;
  });
}
