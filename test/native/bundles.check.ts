import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { APP, read } from './tools';

const BUNDLES = join(APP, 'dist/phone');
const HERMES_MAGIC = 'c61fbc03c103191f';
const NOT_FOR_A_PHONE = [
  /^\/(dev|test|bench|server|app\/web)\//,
  /^\/app\/src\/(device\/browser\/|entries\/(?!phone\.ts$))/,
  /\.test\.tsx?$/,
  /\/node_modules\/(react-native-web|react-dom|maplibre-gl|jsqr|idb-keyval)\//,
];

describe.each(['android', 'ios'])('what `npm run bundle:phone` made for %s', (platform) => {
  const { bundle } = JSON.parse(read(BUNDLES, 'metadata.json')).fileMetadata[platform];
  const { sources } = JSON.parse(read(BUNDLES, `${bundle}.map`));

  it('is Hermes bytecode', () => {
    expect(readFileSync(join(BUNDLES, bundle)).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  it("holds the phone's adapters, and no stand-in or browser code", () => {
    expect(sources).toContain('/app/src/device/phone/geofence.ts');
    expect(sources.filter((source) => NOT_FOR_A_PHONE.some((rule) => rule.test(source)))).toEqual(
      [],
    );
  });
});
