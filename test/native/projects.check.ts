import { cp, readdir } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { expect, it } from 'vitest';
import { APP, expo, read, ROOT, run, scratchFolder } from './tools';

const SOURCES = ['app.config.ts', 'package.json', 'native'];
const PROJECTS = ['android', 'ios'];
/** Their bytes depend on the machine's image and compression libraries. */
const IMAGE = /\.(png|webp)$/;

/** Xcode's ids are random, so each is replaced by its place in the file. */
function withStableIds(text) {
  const ids = new Map();
  return text.replace(/\b[0-9A-F]{24}\b/g, (id) => ids.get(id) ?? ids.set(id, ids.size).get(id));
}

it('has the native projects that `npm run generate:native` writes', async () => {
  const copy = await scratchFolder();
  for (const source of SOURCES)
    await cp(join(APP, source), join(copy, source), { recursive: true });
  await expo(['prebuild', '--no-install'], { cwd: copy });

  const generated = (await readdir(copy, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => relative(copy, join(parentPath, name)))
    .filter(
      (path) => PROJECTS.includes(path.split('/')[0]) && !path.includes('project.xcworkspace'),
    );
  const committed = (await run('git', ['ls-files', ...PROJECTS])).trim().split('\n');

  expect(new Set(committed)).toEqual(new Set(generated));
  for (const path of generated.filter((each) => !IMAGE.test(each)))
    expect(withStableIds(read(path)), path).toBe(withStableIds(read(copy, path)));
});

it('allows a release no cleartext and no backup', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:usesCleartextTraffic="false"');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(read('ios/ShiftAttendance/Info.plist')).not.toMatch(/NSAllows\w+<\/key>\s*<true/);
  expect(read('ios/ShiftAttendance/Info-Debug.plist')).toMatch(/LocalNetworking<\/key>\s*<true/);
});

it("keeps the folder that expo-sqlite stores in out of an iPhone's backup", () => {
  const delegate = read('ios/ShiftAttendance/AppDelegate.swift');
  expect(delegate).toMatch(/^ +keepStorageOutOfBackups\(\)$/m);
  expect(delegate).toContain('documentsDirectory.appendingPathComponent("SQLite"');
  expect(read(ROOT, 'node_modules/expo-sqlite/ios/SQLiteModule.swift')).toContain(
    'documentDirectory?.appendingPathComponent("SQLite")',
  );
});

it('leaves the screens to the scene, and starts only JavaScript for a background task', () => {
  const delegate = read('ios/ShiftAttendance/AppDelegate.swift');
  expect(delegate.match(/startReactNative|initializeReactHost/g)).toEqual(['initializeReactHost']);
  expect(delegate).toContain('backgroundWaker = BackgroundWaker(factory: factory)');
  expect(delegate).toContain('dictionary(forKey: "EXTaskService")');
  expect(read(ROOT, 'node_modules/expo-task-manager/ios/EXTaskManager/EXTaskService.m')).toContain(
    'dictionaryForKey:NSStringFromClass([self class])',
  );

  // No compiler is at hand to notice when React Native changes the method that the Swift calls.
  const header = read(ROOT, 'node_modules/react-native/Libraries/AppDelegate/RCTRootViewFactory.h');
  expect(/initializeReactHost[^;]+/.exec(header)[0].match(/\w+:/g).join('')).toBe(
    'initializeReactHostWithLaunchOptions:bundleConfiguration:devMenuConfiguration:',
  );
});
