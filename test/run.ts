import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

// Jest keeps to one core, so it runs beside Vitest. What it prints is held until Vitest has ended.
const vitest = spawn('vitest run', { shell: true, stdio: 'inherit' });
const jest = spawn('npm run test:phone 2>&1', {
  shell: true,
  stdio: ['ignore', 'pipe', 'inherit'],
});

const [printed, ...exits] = await Promise.all([
  text(jest.stdout),
  once(vitest, 'exit'),
  once(jest, 'exit'),
]);
process.stdout.write(printed);
process.exitCode = exits.every(([code]) => code === 0) ? 0 : 1;
