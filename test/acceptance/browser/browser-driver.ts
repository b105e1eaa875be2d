import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { Locator, Page } from 'playwright-core';
import { expect } from 'vitest';
import { TAPPABLE, type Driver, type Words } from '../driver';

const AXE = await readFile(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

export class BrowserDriver implements Driver {
  constructor(
    readonly page: Page,
    readonly holdUpCode?: (payload: string | null) => Promise<void>,
  ) {}

  /** An open sheet comes last on the page, and covers whatever else has the same words. */
  private topmost(locator: Locator) {
    return locator.filter({ visible: true }).last();
  }

  private text(words: Words) {
    return this.topmost(this.page.getByText(words, { exact: true }));
  }

  /** A failure also says what the screen showed. */
  private async explained<Result>(step: Promise<Result>) {
    try {
      return await step;
    } catch (error) {
      const shown = (await this.page.locator('body').innerText()).replace(/\n+/g, ' | ');
      throw new Error(`${error.message.slice(0, 500)}\nOn screen: ${shown.slice(0, 1200)}`);
    }
  }

  async tap(label: Words) {
    const tappable = this.page.locator(TAPPABLE);
    const labelled = tappable.and(this.page.getByLabel(label, { exact: true }));
    const showing = tappable.filter({ has: this.page.getByText(label, { exact: true }) });
    await this.explained(this.topmost(labelled.or(showing)).click());
  }

  async type(label: string, text: string) {
    const field = this.page
      .locator('input, textarea')
      .and(this.page.getByLabel(label, { exact: true }));
    await this.explained(this.topmost(field).fill(text));
  }

  async see(...texts: Words[]) {
    for (const words of texts) await this.explained(this.text(words).waitFor());
  }

  async dontSee(words: Words) {
    await this.explained(this.text(words).waitFor({ state: 'detached' }));
  }

  read(pattern: RegExp) {
    return this.explained(this.text(pattern).innerText());
  }

  async standAt({ lat, lng, accuracy }) {
    await this.page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });
    await this.page.context().grantPermissions(['geolocation']);
  }

  async denyLocation() {
    await this.page.context().clearPermissions();
    // Chromium denies whatever a grant leaves out.
    await this.page.context().grantPermissions(['camera']);
  }

  async scan(button: Words, payload: string) {
    await this.holdUpCode(payload);
    await this.tap(button);
  }

  async takeFile(button: Words) {
    const [download] = await Promise.all([
      this.explained(this.page.waitForEvent('download')),
      this.tap(button),
    ]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  async giveFile(button: Words, name: string, buffer: Buffer) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(button)]);
    await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
  }

  /** Returns what would be printed. A headless Chromium's own `print` now and then throws. */
  async print(button: Words) {
    await this.page.evaluate(() => void (window.print = () => (window.printedAs = document.title)));
    await this.tap(button);
    await this.explained(this.page.waitForFunction(() => 'printedAs' in window));
    return this.page.locator('#printout');
  }

  /** A headless page is never hidden, so this tells it that it is. */
  async inBackground(meanwhile) {
    const setHidden = (hidden) => {
      Object.defineProperty(document, 'hidden', { value: hidden, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    };
    await this.page.evaluate(setHidden, true);
    await meanwhile();
    await this.page.evaluate(setHidden, false);
  }

  /** A form that has just saved may not go back any more. One that has begun to cancels the first try. */
  async open(path: string) {
    await this.page.evaluate(() => void (history.go = history.back = () => {})).catch(() => {});
    const load = () => this.page.goto(`/app${path}`);
    await load().catch((error) => (/ERR_ABORTED/.test(error) ? load() : Promise.reject(error)));
  }

  /** The app shows a reply before it has stored it, or has taken what it sent off the queue. */
  async settle() {
    await expect
      .poll(() => this.page.evaluate(async () => (await navigator.locks.query()).held))
      .toEqual([]);
  }

  setOffline(offline: boolean) {
    return this.page.context().setOffline(offline);
  }

  /** Reconnects until the app fetches this again, which it does not straight after it last did. */
  async refetch(url: string) {
    let isAnswered = false;
    const answer = this.page.waitForResponse(url).finally(() => (isAnswered = true));
    while (!isAnswered) {
      await this.setOffline(true);
      await this.setOffline(false);
      await Promise.race([answer, this.page.waitForTimeout(1000)]);
    }
    // The page moves as its banner goes, and a tap made just then would miss.
    if ((await answer).ok()) await this.dontSee(/^Offline\./);
  }

  /** The next write reaches the server, and its reply never comes back. */
  async loseNextReply() {
    let isLost = false;
    await this.page.route(
      (url) => !url.pathname.startsWith('/app/') && url.pathname !== '/cost-preview',
      async (route) => {
        if (isLost || route.request().method() === 'GET') return route.fallback();
        isLost = true;
        await route.fetch();
        await route.abort();
      },
    );
  }

  /** Scans what is on screen against WCAG 2.2 AA. */
  async expectAccessible() {
    if (!(await this.page.evaluate(() => 'axe' in window))) await this.page.evaluate(AXE);
    const violations = await this.page.evaluate(async () => {
      const results = await window.axe.run({
        runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
        resultTypes: ['violations'],
      });
      return results.violations;
    });
    expect(
      violations.map(
        ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)} ${nodes[0].failureSummary}`,
      ),
    ).toEqual([]);
  }
}
