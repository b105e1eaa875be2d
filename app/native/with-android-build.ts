import { withAppBuildGradle, withProjectBuildGradle, type ConfigPlugin } from 'expo/config-plugins';
import { appendOnce, insertAfter } from './edit-template';

const OWN_SCRIPT = 'apply from: "../../native/builder-settings.gradle"\n';

const withFirebasePlugin: ConfigPlugin = (config) =>
  withProjectBuildGradle(config, (mod) => {
    mod.modResults.contents = insertAfter(
      mod.modResults.contents,
      "classpath('com.android.tools.build:gradle')",
      "\n    classpath('com.google.gms:google-services:4.4.4')",
    );
    return mod;
  });

const withAndroidBuild: ConfigPlugin = (config) =>
  withAppBuildGradle(withFirebasePlugin(config), (mod) => {
    mod.modResults.contents = appendOnce(mod.modResults.contents, OWN_SCRIPT);
    return mod;
  });

export default withAndroidBuild;
