const { resolve } = require('node:path');

const app = resolve(__dirname, '../../app');
// The entry point sets the real address. This one only gets a release build past its check.
const settings = `ENTRY_FILE="${__dirname}/entry.ts" API_URL=https://unused.invalid`;
const debugKey =
  '-PUPLOAD_STORE_FILE=debug.keystore -PUPLOAD_STORE_PASSWORD=android -PUPLOAD_KEY_ALIAS=androiddebugkey -PUPLOAD_KEY_PASSWORD=android';

module.exports = {
  behavior: { init: { exposeGlobals: false } },
  configurations: {
    ios: {
      device: { type: 'ios.simulator', device: { type: process.env.SIMULATOR ?? 'iPhone 17' } },
      app: {
        type: 'ios.app',
        binaryPath: `${app}/ios/build/Build/Products/Release-iphonesimulator/ShiftAttendance.app`,
        build: [
          `cd "${app}/ios"`,
          // The test server speaks plain HTTP.
          'cp ShiftAttendance/Info-Debug.plist ShiftAttendance/Info.plist',
          'pod install',
          `${settings} xcodebuild -workspace ShiftAttendance.xcworkspace -scheme ShiftAttendance -configuration Release -sdk iphonesimulator -derivedDataPath build`,
        ].join(' && '),
      },
    },
    android: {
      device: { type: 'android.emulator', device: { avdName: process.env.AVD ?? 'Pixel_9' } },
      app: {
        type: 'android.apk',
        binaryPath: `${app}/android/app/build/outputs/apk/release/app-release.apk`,
        build: `cd "${app}/android" && ${settings} ./gradlew :app:assembleRelease :app:assembleAndroidTest -DtestBuildType=release ${debugKey}`,
      },
    },
  },
};
