import { withAppBuildGradle, withProjectBuildGradle, type ConfigPlugin } from 'expo/config-plugins';
import { insertAfter } from './insert-after';

const OWN_SCRIPT = '\napply from: "../../native/builder-settings.gradle"\n';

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
    if (!mod.modResults.contents.includes(OWN_SCRIPT)) mod.modResults.contents += OWN_SCRIPT;
    return mod;
  });

export default withAndroidBuild;
