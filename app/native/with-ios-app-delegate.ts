import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';
import { appendOnce, insertAfter } from './edit-template';

const LINE_AFTER = {
  'import ReactAppDependencyProvider': 'import CoreLocation',
  'var reactNativeFactory: RCTReactNativeFactory?': '  var backgroundWaker: BackgroundWaker?',
  'reactNativeFactory = factory':
    '    keepStorageOutOfBackups()\n    backgroundWaker = BackgroundWaker(factory: factory)',
};

const APPENDED = ['BackgroundWaker.swift', 'KeepStorageOutOfBackups.swift'];

const withIosAppDelegate: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const delegate = mod.modResults;
    for (const [anchor, line] of Object.entries(LINE_AFTER))
      delegate.contents = insertAfter(delegate.contents, anchor, `\n${line}`);
    for (const file of APPENDED)
      delegate.contents = appendOnce(
        delegate.contents,
        readFileSync(join(mod.modRequest.projectRoot, 'native', file), 'utf8'),
      );
    return mod;
  });

export default withIosAppDelegate;
