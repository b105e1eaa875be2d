import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  IOSConfig,
  withFinalizedMod,
  withInfoPlist,
  withPlugins,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { insertAfter } from './edit-template';

const DEBUG_PLIST = 'Info-Debug.plist';

const CHECK_SETTINGS = `
if [[ "$CONFIGURATION" != *Debug* ]]; then
  RELEASE_BUILD=1 "$NODE_BINARY" "$PROJECT_ROOT/../node_modules/expo/bin/cli" config "$PROJECT_ROOT" >/dev/null || {
    echo "error: A release build needs API_URL=https://... in app/.env."
    exit 1
  }
fi
`;

/** The project file holds each script as one quoted string. */
const escaped = (script: string): string => JSON.stringify(script).slice(1, -1);

const withReleaseCheck: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const phase = mod.modResults.pbxItemByComment(
      'Bundle React Native code and images',
      'PBXShellScriptBuildPhase',
    );
    phase.shellScript = insertAfter(
      phase.shellScript,
      escaped('export PROJECT_ROOT="$PROJECT_DIR"/..\n'),
      escaped(CHECK_SETTINGS),
    );
    return mod;
  });

const withDebugPlistInUse: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const debug = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(mod.modResults, {
      buildConfiguration: 'Debug',
    });
    if (!debug) throw new Error('The native template has no Debug configuration.');
    debug.buildSettings.INFOPLIST_FILE = `"${mod.modRequest.projectName}/${DEBUG_PLIST}"`;
    return mod;
  });

/** Only a debug build may use plain HTTP, to reach Metro and the server on the laptop. */
const withDebugPlist: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'ios',
    async (mod) => {
      const folder = IOSConfig.Paths.getSourceRoot(mod.modRequest.projectRoot);
      const plist = await readFile(join(folder, 'Info.plist'), 'utf8');
      await writeFile(
        join(folder, DEBUG_PLIST),
        plist.replace(/(NSAllowsLocalNetworking<\/key>\s*)<false\/>/, '$1<true/>'),
      );
      return mod;
    },
  ]);

/**
 * App Review rejects a mode that is not used. expo-task-manager adds `fetch`, and a geofence needs
 * no `location` once `patches/` has stopped expo-location from asking for it.
 */
const withOnlySendingInBackground: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = ['processing'];
    return mod;
  });

const withIosBuild: ConfigPlugin = (config) =>
  withPlugins(config, [
    withReleaseCheck,
    withOnlySendingInBackground,
    withDebugPlistInUse,
    withDebugPlist,
  ]);

export default withIosBuild;
