import type { BrowserContext, BrowserContextOptions } from 'playwright-core';
import { afterEach, expect, inject } from 'vitest';
import { serverForFile } from '../../support/server-for-file';
import type { TestServerOptions } from '../../support/test-server';
import { BrowserDriver } from './browser-driver';
import { holdUpCode } from './chromium-of-worker';
import { newContext, WipeableDevice } from './devices';
import { signInByKeyboard } from './sign-in-by-keyboard';

export const DESK = { viewport: { width: 1280, height: 832 } };

/** A browser keeps the app's files by their address. */
let lastPort: number | undefined;

const isUsual = (device: BrowserContextOptions) =>
  Object.keys(device).every((option) => ['viewport', 'locale'].includes(option));

/** The real server with the production browser build, and a Chromium to use it in. */
export async function stageForFile(options?: TestServerOptions) {
  const appDirectory = inject('appDirectory');
  const server = await serverForFile({ appDirectory, portIfFree: lastPort, ...options });
  lastPort = Number(new URL(server.url).port);
  const inUse: (BrowserContext | WipeableDevice)[] = [];
  const uncaught: string[] = [];

  afterEach(async () => {
    await Promise.all(inUse.splice(0).map((device) => device.close()));
    await holdUpCode(null);
    expect(uncaught.splice(0)).toEqual([]);
  });

  async function openApp(context: BrowserContext, { viewport }: BrowserContextOptions) {
    const page = await context.newPage();
    if (viewport) await page.setViewportSize(viewport);
    page.on('pageerror', (error) => uncaught.push(error.stack ?? error.message));
    const app = new BrowserDriver(page, holdUpCode);
    await app.open('/');
    return app;
  }

  async function openOnUsualDevice(device: BrowserContextOptions, credential?: object) {
    const usual = await WipeableDevice.take(server.url, device.locale);
    inUse.push(usual);
    if (credential) await usual.storeCredential(credential);
    return openApp(usual.context, device);
  }

  async function freshInstall(device: BrowserContextOptions = {}) {
    if (isUsual(device)) return openOnUsualDevice(device);
    const context = await newContext({ baseURL: server.url, ...device });
    inUse.push(context);
    return openApp(context, {});
  }

  async function as({ email }: { email: string }, device: BrowserContextOptions = {}) {
    if (!isUsual(device)) {
      const app = await freshInstall(device);
      await signInByKeyboard(app.page, server.mailbox, email);
      return app;
    }
    await server.nobody.call('requestCode', { body: { email } });
    const code = server.mailbox.latestCodeFor(email);
    const { token, userId } = await server.nobody.call('verifyCode', { body: { email, code } });
    const app = await openOnUsualDevice(device, { kind: 'user', token, userId });
    await app.page.getByRole('main').waitFor();
    return app;
  }

  return { server, freshInstall, as };
}
