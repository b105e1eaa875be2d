import { join, resolve } from 'node:path';
import { timeZoneNamed, wallClockOf } from '@attendance/domain/time-zones';
import { transformAsync } from '@babel/core';
import { build } from 'vite';

export const ROOT = resolve(import.meta.dirname, '../..');

const here = (name) => JSON.stringify(join(import.meta.dirname, name));

/** As on a phone, a zone's offsets are worked out by Node. */
function offsetsOfZonesIn(code) {
  const names = new Set(code.match(/\b(America|Asia|Australia|Europe|Pacific)\/\w+/g));
  const zones = ['UTC', ...names].filter((name) => timeZoneNamed(name));
  return Object.fromEntries(zones.map((name) => [name, wallClockOf(name).offsets]));
}

/** One script, lowered by the Babel preset that the app is built with. */
export async function bundleTests(files: string[]): Promise<string> {
  const entry = join(import.meta.dirname, 'all-tests.js');
  const sources = {
    [entry]: `import ${here('phone-globals.ts')};
      import { runTests } from ${here('vitest-on-hermes.ts')};
      ${files.map((file) => `import ${JSON.stringify(join(ROOT, file))};`).join('\n')}
      runTests();`,
    [join(ROOT, 'domain/src/time-zones/index.ts')]: `import { WallClock } from '../calendar';
      export const wallClockOf = (name) => new WallClock(UTC_OFFSETS[name]);`,
  };
  const { output } = await build({
    configFile: false,
    root: ROOT,
    logLevel: 'error',
    plugins: [
      {
        name: 'generated-sources',
        enforce: 'pre',
        resolveId: (id) => (id === entry ? id : null),
        load: (id) => sources[id],
      },
    ],
    resolve: {
      alias: {
        vitest: join(import.meta.dirname, 'vitest-on-hermes.ts'),
        'node:crypto': join(import.meta.dirname, 'counted-uuids.ts'),
      },
    },
    build: {
      write: false,
      minify: false,
      target: 'esnext',
      rolldownOptions: { input: entry, treeshake: false, output: { format: 'iife' } },
    },
  });
  const { code } = await transformAsync(output[0].code, {
    filename: entry,
    configFile: false,
    sourceType: 'script',
    compact: false,
    caller: { name: 'metro', platform: 'android', engine: 'hermes' },
    presets: [
      ['babel-preset-expo', { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false }],
    ],
  });
  return `var UTC_OFFSETS = ${JSON.stringify(offsetsOfZonesIn(code))};\n${code}`;
}
