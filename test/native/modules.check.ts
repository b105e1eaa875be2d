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

const askAutolinking = async (command, platform) =>
  JSON.parse(await runTool('expo/bin/autolinking', [command, '--platform', platform, '--json']));

async function linkedOn(platform) {
  const [expo, community] = await Promise.all(
    ['resolve', 'react-native-config'].map((command) => askAutolinking(command, platform)),
  );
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

it('monitors a region on iOS without the background mode that App Review rejects', async () => {
  for (const plist of ['Info.plist', 'Info-Debug.plist']) {
    const [, modes] = /UIBackgroundModes<\/key>(.*?)<\/array>/s.exec(
      read('ios/ShiftAttendance', plist),
    );
    expect(modes.match(/\w+(?=<\/string>)/g)).toEqual(['processing']);
  }

  // Unpatched, the first refuses to set a fence and the second ends the app.
  const source = join(ROOT, 'node_modules/expo-location/ios');
  const [start] = /"startGeofencingAsync".*?registerTask/s.exec(
    read(source, 'LocationModule.swift'),
  );
  expect(start).not.toContain('hasBackgroundModeEnabled');
  expect(read(source, 'TaskConsumers/EXGeofencingTaskConsumer.m')).not.toContain(
    'allowsBackgroundLocationUpdates',
  );
  // Or the prebuilt module would be linked, which knows nothing of the patch.
  const { configuration } = await askAutolinking('resolve', 'apple');
  expect(configuration.buildFromSource).toContain('expo-location');
});

/** An upload is refused if the binary names one of these and has no text for it, used or not. */
const GUARDED_APIS = {
  NSBluetoothAlways: /CBCentralManager|CBPeripheralManager/,
  NSCalendars: /EKEventStore/,
  NSCamera: /requestAccess\(for: \.video/,
  NSContacts: /CNContactStore/,
  NSLocationAlwaysAndWhenInUse: /AlwaysAuthorization/,
  NSLocationWhenInUse: /requestWhenInUseAuthorization/,
  NSMicrophone: /requestAccess\(for: \.audio|requestRecordPermission/,
  NSMotion: /CMMotionActivityManager|CMPedometer/,
  NSPhotoLibrary: /PHPhotoLibrary/,
  NSSpeechRecognition: /SFSpeechRecognizer/,
  NSUserTracking: /ATTrackingManager/,
};

it('has on iOS a purpose text for each guarded API that is linked, in both languages, and no other', () => {
  const source = installed
    .map(({ folder }) => join(folder, 'ios'))
    .filter((folder) => existsSync(folder))
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true })
        .filter((path) => /\.(swift|mm?)$/.test(path))
        .map((path) => read(folder, path)),
    )
    .join();
  const needed = Object.keys(GUARDED_APIS).filter((key) => GUARDED_APIS[key].test(source));
  for (const file of [
    'Info.plist',
    'Supporting/en.lproj/InfoPlist.strings',
    'Supporting/tr.lproj/InfoPlist.strings',
  ])
    expect(
      new Set(read('ios/ShiftAttendance', file).match(/\w+(?=UsageDescription)/g)),
      file,
    ).toEqual(new Set(needed));
});
