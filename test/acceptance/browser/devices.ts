import type { BrowserContext, BrowserContextOptions, Page } from 'playwright-core';
import { vi } from 'vitest';
import { browser } from './chromium-of-worker';

export const USUAL_DEVICE = {
  viewport: { width: 390, height: 800 },
  locale: 'en-GB',
  // Far from any test's company, so that a time shown in the device's zone is noticed.
  timezoneId: 'Pacific/Auckland',
  permissions: ['camera'],
  // Installing one fetches the whole app, so only tests of opening offline allow it.
  serviceWorkers: 'block',
} satisfies BrowserContextOptions;

export async function newContext(options: BrowserContextOptions) {
  const context = await browser.newContext({ ...USUAL_DEVICE, ...options });
  context.setDefaultTimeout(20_000);
  return context;
}

const wiped: WipeableDevice[] = [];

/**
 * A usual device that is wiped after a test and handed to the next. It keeps only the app's files,
 * loaded and compiled, which on a new device takes as long as a dozen taps.
 */
export class WipeableDevice {
  private lastingChanges;

  /** `idlePage` has the app's origin and none of its code. It keeps the renderer alive. */
  private constructor(
    readonly context: BrowserContext,
    private origin: string,
    readonly locale: string,
    private idlePage: Page,
  ) {
    this.lastingChanges = [
      ...['addInitScript', 'exposeBinding', 'route', 'setExtraHTTPHeaders'].map((method) =>
        vi.spyOn(context, method),
      ),
      ...['install', 'fastForward', 'pauseAt', 'runFor', 'setFixedTime', 'setSystemTime'].map(
        (method) => vi.spyOn(context.clock, method),
      ),
    ];
  }

  static async take(origin: string, locale = USUAL_DEVICE.locale) {
    const index = wiped.findLastIndex((each) => each.origin === origin && each.locale === locale);
    if (index >= 0) return wiped.splice(index, 1)[0];
    if (wiped.some((each) => each.origin !== origin))
      await Promise.all(wiped.splice(0).map(({ context }) => context.close()));
    const context = await newContext({ baseURL: origin, locale });
    const idlePage = await context.newPage();
    await idlePage.goto('/app/icon.svg');
    return new WipeableDevice(context, origin, locale, idlePage);
  }

  /** Leaves what the app does after a sign-in. */
  storeCredential(credential: object) {
    return this.idlePage.evaluate(
      (text) =>
        new Promise((resolve, reject) => {
          const opening = indexedDB.open('attendance-secrets');
          opening.onupgradeneeded = () =>
            opening.result.createObjectStore('values').put(text, 'credential');
          opening.onsuccess = () => resolve(opening.result.close());
          opening.onerror = () => reject(opening.error);
        }),
      JSON.stringify(credential),
    );
  }

  async close() {
    const { context, idlePage, origin } = this;
    if (this.lastingChanges.some(({ mock }) => mock.calls.length > 0)) return context.close();

    for (const page of context.pages()) if (page !== idlePage) await page.close();
    const devTools = await context.newCDPSession(idlePage);
    await devTools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
    await devTools.detach();
    await context.setOffline(false);
    await context.setGeolocation(null);
    await context.clearPermissions();
    await context.grantPermissions(USUAL_DEVICE.permissions);
    wiped.push(this);
  }
}
