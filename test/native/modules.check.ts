import { existsSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { expect, it } from 'vitest';
import { ANDROID_PERMISSIONS } from '../../app/native/permissions';
import { APP, read, ROOT, runTool, scratchFolder } from './tools';

const isNative = (folder) =>
  existsSync(join(folder, 'expo-module.config.json')) ||
  (existsSync(join(folder, 'android')) &&
    readdirSync(folder).some((name) => name.endsWith('.podspec')));

/** From the lockfile, so that it owes nothing to the autolinking that it checks. */
const installed = Object.keys(JSON.parse(read(ROOT, 'package-lock.json')).packages)
  .map((path) => join(ROOT, path))
  .filter(isNative)
  .map((folder) => ({ ...JSON.parse(read(folder, 'package.json')), folder }));

async function linkedOn(platform) {
  const ask = async (command) =>
    JSON.parse(await runTool('expo/bin/autolinking', [command, '--platform', platform, '--json']));
  const [expo, community] = await Promise.all([ask('resolve'), ask('react-native-config')]);
  return [
    ...expo.modules.map(({ packageName }) => packageName),
    ...Object.keys(community.dependencies),
  ];
}

it('installs each native module once', () => {
  const names = installed.map(({ name }) => name);
  expect(names).toContain('react-native-vision-camera');
  expect(names).toEqual([...new Set(names)]);
});

it.each([
  ['android', []],
  ['ios', ['react-native-vision-camera-barcode-scanner']],
])("links on %s each of the app's native modules but %j", async (platform, unused) => {
  const { dependencies } = JSON.parse(read('package.json'));
  const linked = await linkedOn(platform);
  const names = installed.map(({ name }) => name);
  expect(names.filter((name) => name in dependencies && !linked.includes(name))).toEqual(unused);
  expect(linked.filter((name) => !names.includes(name))).toEqual([]);
});

it.each(['android', 'ios'])(
  'generates code from every native specification for %s',
  async (platform) => {
    const output = await scratchFolder();
    await runTool('react-native/scripts/generate-codegen-artifacts.js', [
      '-p',
      APP,
      '-t',
      platform,
      '-o',
      output,
    ]);

    const written = readdirSync(output, { recursive: true }).map((path) => basename(path, '.h'));
    const specifications = installed.flatMap(({ codegenConfig }) => codegenConfig?.name ?? []);
    expect(specifications).toContain('rnscreens');
    expect(specifications.filter((name) => !written.includes(name))).toEqual([]);
  },
);

it("asks Android only for what the app uses, with the libraries' manifests merged in", () => {
  const requests = [
    join(APP, 'android/app/src/main/AndroidManifest.xml'),
    ...installed.map(({ folder }) => join(folder, 'android/src/main/AndroidManifest.xml')),
  ]
    .filter((path) => existsSync(path))
    .flatMap((path) => read(path).match(/<uses-permission[^>]*>/g) ?? []);
  const nameOf = (request) => /android:name="([^"]+)"/.exec(request)[1];
  const removed = requests.filter((request) => request.includes('tools:node="remove"')).map(nameOf);

  expect(new Set(requests.map(nameOf).filter((name) => !removed.includes(name)))).toEqual(
    new Set(ANDROID_PERMISSIONS),
  );
});
