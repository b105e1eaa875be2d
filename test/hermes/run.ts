import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { bundleTests, ROOT } from './bundle-tests';

// Runs test files of `npm test`, as they are, on the phone's JavaScript engine.

const { HERMES } = process.env;
if (!HERMES) throw new Error('Set HERMES to the path of the `hermes` in hermes-engine-cli.');

const files = [
  ...readdirSync(join(ROOT, 'domain/src'), { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.test.ts') && !path.startsWith('time-zones'))
    .map((path) => `domain/src/${path}`),
  'test/pay/examples.test.ts',
  ...['queue', 'stored-queue', 'zone-watch'].map((name) => `test/client/${name}.test.ts`),
];

const folder = mkdtempSync(join(tmpdir(), 'attendance-hermes-'));
const script = join(folder, 'tests.js');
writeFileSync(script, await bundleTests(files));
const { stdout, error } = spawnSync(HERMES, ['-w', '-Xmicrotask-queue', script], {
  encoding: 'utf8',
  stdio: ['ignore', 'pipe', 'inherit'],
  timeout: 300_000,
});
rmSync(folder, { recursive: true });
if (error) throw error;

process.stdout.write(stdout);
// Hermes also exits with 0 when a test waits for ever, so only the last line counts.
process.exitCode = /^[1-9]\d* passed, 0 failed\n$/m.test(stdout) ? 0 : 1;
