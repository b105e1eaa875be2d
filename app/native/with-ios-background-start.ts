import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';
import { insertAfter } from './insert-after';

const START_WITHOUT_A_SCENE = `

    // React Native starts when a scene connects, and none does when a geofence relaunches the app.
    // The launch options cannot tell that case apart, since an app with scenes is given none.
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      guard self.window == nil, !CLLocationManager().monitoredRegions.isEmpty else { return }
      let task = application.beginBackgroundTask(withName: "Zone exit", expirationHandler: nil)
      DispatchQueue.main.asyncAfter(deadline: .now() + 20) { application.endBackgroundTask(task) }
      factory.startReactNative(withModuleName: "main", in: nil, launchOptions: nil)
    }`;

const withIosBackgroundStart: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = insertAfter(
      insertAfter(
        mod.modResults.contents,
        'import ReactAppDependencyProvider',
        '\nimport CoreLocation',
      ),
      'reactNativeFactory = factory',
      START_WITHOUT_A_SCENE,
    );
    return mod;
  });

export default withIosBackgroundStart;
