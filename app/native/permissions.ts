const android = (...names: string[]): string[] => names.map((name) => `android.permission.${name}`);

export const ANDROID_PERMISSIONS = android(
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
);

/** What the template and the libraries would add for features that this app does not use. */
export const UNUSED_ANDROID_PERMISSIONS = [
  ...android(
    'ACCESS_WIFI_STATE',
    // WorkManager asks for it, and needs it only for long-running work.
    'FOREGROUND_SERVICE',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'WRITE_EXTERNAL_STORAGE',
  ),
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Counts on the launcher's icon, from ShortcutBadger by way of expo-notifications.
  ...android('READ_APP_BADGE'),
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/**
 * What iOS shows in its prompts. The last three are never shown: expo-location links the motion
 * API, the camera library the microphone's and expo-file-system the photo library's, and App Store
 * Connect refuses such a binary without a text for each.
 */
export const PURPOSES = {
  en: {
    NSCameraUsageDescription:
      'The camera reads your workplace’s QR code to start and end your shift. No picture is kept.',
    NSLocationWhenInUseUsageDescription:
      'Your location shows whether you are in a work zone when a shift starts and while it lasts. It is never stored.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Your shift ends by itself when you leave the work zone, even with the app closed. Location is used only during a shift and is never stored.',
    NSMotionUsageDescription: 'This app neither asks for nor reads motion and fitness activity.',
    NSMicrophoneUsageDescription: 'This app neither asks for nor uses the microphone.',
    NSPhotoLibraryUsageDescription: 'This app neither asks for nor reads your photos.',
  },
  tr: {
    NSCameraUsageDescription:
      'Kamera, vardiyanızı başlatıp bitirmek için iş yerinizin QR kodunu okur. Hiçbir görüntü saklanmaz.',
    NSLocationWhenInUseUsageDescription:
      'Konumunuz, vardiya başlarken ve sürerken çalışma bölgesinde olup olmadığınızı anlamak için kullanılır. Hiçbir zaman saklanmaz.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Çalışma bölgesinden ayrıldığınızda, uygulama kapalı olsa bile vardiyanız kendiliğinden biter. Konum yalnızca vardiya sırasında kullanılır ve saklanmaz.',
    NSMotionUsageDescription: 'Bu uygulama hareket ve fitness verilerinizi istemez ve okumaz.',
    NSMicrophoneUsageDescription: 'Bu uygulama mikrofonu istemez ve kullanmaz.',
    NSPhotoLibraryUsageDescription: 'Bu uygulama fotoğraflarınızı istemez ve okumaz.',
  },
};
