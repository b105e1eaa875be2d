import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const ON_MACOS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Each new window otherwise loads its address bar's pop-ups, at twice the cost of the window itself. */
const UNUSED_FEATURES = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'];
/** Chromium reads only the last such list, so ours repeats what Playwright's turns off to keep runs steady and offline. */
const UNSTEADY_FEATURES = [
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
];

function findChromium(): string {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => COMMANDS.map((command) => join(folder, command)));
  const path =
    process.env.CHROMIUM_PATH ?? [...onPath, ...ON_MACOS].find((each) => existsSync(each));
  if (!path) throw new Error('Chromium was not found: install it, or set CHROMIUM_PATH.');
  return path;
}

export function launchChromium(args: string[] = [], featuresOff: string[] = []): Promise<Browser> {
  const features = [...UNUSED_FEATURES, ...UNSTEADY_FEATURES, ...featuresOff].join();
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-quic', `--disable-features=${features}`, ...args],
  });
}
