import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { vi } from 'vitest';
import { TAPPABLE, type Driver, type Words } from '../acceptance/driver';
import type { Session } from './session';

const ELEMENT_ID = 'element-6066-11e4-a52e-4f735466cecf';

/** Runs in the page. An open sheet comes last there, and covers whatever else has the same words. */
function findTopmost(selector, { text, source, flags }) {
  const says = (words = '') => {
    const tidy = words.replace(/\s+/g, ' ').trim();
    return source ? new RegExp(source, flags).test(tidy) : tidy === text;
  };
  const isShown = (node) => node.checkVisibility() && !node.closest('[aria-hidden=true]');
  const withText = [...document.querySelectorAll('body *')].filter(
    (node) =>
      says(node.textContent) && ![...node.children].some((child) => says(child.textContent)),
  );
  const candidates = selector
    ? [...document.querySelectorAll(selector)].filter(
        (node) =>
          says(node.getAttribute('aria-label') ?? '') ||
          withText.some((inner) => node.contains(inner)),
      )
    : withText;
  const found = candidates.findLast(isShown);
  if (!found || (selector && found.matches(':disabled, [aria-disabled=true]'))) return null;
  if (selector) found.scrollIntoView({ block: 'nearest' });
  return { element: found, text: found.textContent };
}

export class WebDriver implements Omit<Driver, 'denyLocation' | 'inBackground'> {
  constructor(readonly session: Session) {}

  private find(selector: string | null, words: Words) {
    const sought =
      typeof words === 'string' ? { text: words } : { source: words.source, flags: words.flags };
    return this.session.run(findTopmost, selector, sought);
  }

  /** A failure also says what the screen showed. */
  private async eventually<Result>(attempt: () => Promise<Result>) {
    try {
      return await vi.waitFor(attempt, { timeout: 30_000, interval: 150 });
    } catch (error) {
      const shown = await this.session.run(() => document.body.innerText.replace(/\n+/g, ' | '));
      throw new Error(`${error.message}\nOn screen: ${shown.slice(0, 1200)}`);
    }
  }

  private withFound(selector: string | null, words: Words, use) {
    return this.eventually(async () => {
      const found = await this.find(selector, words);
      if (!found) throw new Error(`Nothing says ${words}`);
      const act = (name, body) =>
        this.session.send(`element/${found.element[ELEMENT_ID]}/${name}`, body);
      return use(act, found.text);
    });
  }

  tap(label: Words) {
    return this.withFound(TAPPABLE, label, (act) => act('click'));
  }

  type(label: string, text: string) {
    return this.withFound('input, textarea', label, async (act) => {
      await act('clear');
      await act('value', { text });
    });
  }

  async see(...texts: Words[]) {
    for (const words of texts) await this.read(words);
  }

  dontSee(words: Words) {
    return this.eventually(async () => {
      if (await this.find(null, words)) throw new Error(`Something still says ${words}`);
    });
  }

  read(words: Words) {
    return this.withFound(null, words, (_, text) => text);
  }

  private async leave(key: string, value: string) {
    await this.session.run((...item) => sessionStorage.setItem(...item), key, value);
  }

  standAt({ lat, lng, accuracy }) {
    return this.leave('coords', JSON.stringify({ latitude: lat, longitude: lng, accuracy }));
  }

  async scan(button: Words, payload: string) {
    await this.leave('code', payload);
    await this.tap(button);
  }

  async takeFile(button: Words) {
    const { home } = this.session;
    await this.tap(button);
    return this.eventually(async () => {
      const name = (await readdir(home)).find((each) => each.endsWith('.csv'));
      const bytes = name && (await readFile(join(home, name)));
      if (!bytes?.length) throw new Error('No file was saved');
      return { name, bytes };
    });
  }
}
