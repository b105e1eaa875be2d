import { mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { BrowserContextOptions } from 'playwright-core';
import { afterAll, afterEach, expect, inject } from 'vitest';
import { launchChromium } from '../../../dev/chromium';
import { serverForFile } from '../../support/server-for-file';
import type { TestServerOptions } from '../../support/test-server';
import { BrowserDriver } from './browser-driver';
import { qrVideo } from './qr-video';
import { signInByKeyboard } from './sign-in-by-keyboard';

export const DESK = { viewport: { width: 1280, height: 832 } };

/** The real server with the production browser build, and a Chromium to use it in. */
export async function stageForFile(options?: TestServerOptions) {
  const server = await serverForFile({ appDirectory: inject('appDirectory'), ...options });
  const folder = await mkdtemp(join(tmpdir(), 'attendance-camera-'));
  const video = join(folder, 'view.y4m');

  /** Chromium reads the file when the camera opens, and keeps the old one while it is open. */
  async function holdUpCode(payload: string | null) {
    await writeFile(`${video}.next`, qrVideo(payload));
    await rename(`${video}.next`, video);
  }

  await holdUpCode(null);
  const browser = await launchChromium([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${video}`,
  ]);
  const uncaught: string[] = [];

  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    await holdUpCode(null);
    expect(uncaught.splice(0)).toEqual([]);
  });
  afterAll(async () => {
    await browser.close();
    await rm(folder, { recursive: true });
  });

  async function freshInstall(device?: BrowserContextOptions) {
    const context = await browser.newContext({
      baseURL: server.url,
      viewport: { width: 390, height: 800 },
      locale: 'en-GB',
      // Far from any test's company, so that a time shown in the device's zone is noticed.
      timezoneId: 'Pacific/Auckland',
      permissions: ['camera'],
      // Installing one fetches the whole app, so only tests of opening offline allow it.
      serviceWorkers: 'block',
      ...device,
    });
    context.setDefaultTimeout(20_000);
    const page = await context.newPage();
    page.on('pageerror', (error) => uncaught.push(error.stack ?? error.message));
    const app = new BrowserDriver(page, holdUpCode);
    await app.open('/');
    return app;
  }

  async function as({ email }: { email: string }, device?: BrowserContextOptions) {
    const app = await freshInstall(device);
    await signInByKeyboard(app.page, server.mailbox, email);
    return app;
  }

  return { server, freshInstall, as };
}
