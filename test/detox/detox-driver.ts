import detox from 'detox';
import { vi } from 'vitest';
import type { Driver, Words } from '../acceptance/driver';
import type { Backstage } from './backstage';
import { isIos, relaunchWithoutLocation } from './launch';

const { by, device, element } = detox;

const eventually = (attempt) => vi.waitFor(attempt, { timeout: 30_000, interval: 250 });
const ofClass = (ios, android) => by.type(isIos() ? ios : android);

/** Detox matches a pattern against the whole text, and the scenarios against any part of it. */
const whole = (words: Words) =>
  typeof words === 'string' ? words : new RegExp(`.*(?:${words.source}).*`, `${words.flags}s`);

async function attributesOf(matcher) {
  const found = await element(matcher).getAttributes();
  return found.elements ?? [found];
}

/** An open sheet comes last, and covers whatever else has the same words. */
async function topmost(matcher) {
  const index = (await attributesOf(matcher).catch(() => [])).findLastIndex(
    ({ visible }) => visible,
  );
  return index < 0 ? undefined : { view: element(matcher).atIndex(index) };
}

function actOn(matchers, action) {
  return eventually(async () => {
    for (const matcher of matchers) {
      const found = await topmost(matcher);
      if (found) return action(found.view);
    }
    const page = await topmost(ofClass('UIScrollView', 'android.widget.ScrollView'));
    await page?.view.scroll(300, 'down', 0.02, 0.5).catch(() => page.view.scrollTo('top'));
    throw new Error(`Nothing in view matches ${JSON.stringify(matchers)}`);
  });
}

export class DetoxDriver implements Driver {
  constructor(private readonly backstage: Backstage) {}

  tap(label: Words) {
    return actOn([by.label(whole(label)), by.text(whole(label))], (view) => view.tap());
  }

  type(label: string, text: string) {
    const classes = isIos() ? ['UITextField', 'UITextView'] : ['android.widget.EditText'];
    return actOn(
      classes.map((name) => by.label(label).and(by.type(name))),
      (view) => view.replaceText(text),
    );
  }

  async see(...texts: Words[]) {
    for (const words of texts) await eventually(() => attributesOf(by.text(whole(words))));
  }

  dontSee(words: Words) {
    return eventually(() => detox.expect(element(by.text(whole(words)))).not.toExist());
  }

  async read(pattern: RegExp) {
    return (await eventually(() => attributesOf(by.text(whole(pattern))))).at(-1).text;
  }

  standAt({ lat, lng }) {
    return device.setLocation(lat, lng);
  }

  denyLocation = relaunchWithoutLocation;

  async scan(button: Words, payload: string) {
    this.backstage.holdUpCode(payload);
    await this.tap(button);
  }

  async takeFile(button: Words) {
    const [file] = await Promise.all([this.backstage.nextFile(), this.tap(button)]);
    return file;
  }

  async inBackground(meanwhile) {
    await device.sendToHome();
    await meanwhile();
    await device.launchApp({ newInstance: false });
  }
}
