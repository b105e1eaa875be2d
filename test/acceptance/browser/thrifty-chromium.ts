import { launchChromium } from '../../../dev/chromium';

/** Without the work that Chromium does ahead of need, which a page that lasts for seconds never repays. */
export function launchThriftyChromium(args: string[] = []) {
  return launchChromium(
    ['--js-flags=--no-maglev --no-opt --min-semi-space-size=16', ...args],
    ['SpareRendererForSitePerProcess'],
  );
}
