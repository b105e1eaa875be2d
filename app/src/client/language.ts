import { LANGUAGES, type Language, type Me } from '@attendance/contract';
import type { Device, Signal } from '../device/ports';
import type { CacheEntry } from './reply-cache';
import { createStore } from './store';

export interface LanguageSetting extends Signal<Language> {
  restore(): Promise<void>;
  choose(language: Language): Promise<void>;
}

const STORAGE_KEY = 'language';
const FALLBACK = 'en';

export function firstSpoken(tags: readonly (string | null)[]): Language {
  return (
    tags.flatMap((tag) => LANGUAGES.filter((language) => tag?.split('-')[0] === language))[0] ??
    FALLBACK
  );
}

/** What was chosen on this device, or else the account's language, or else the device's. */
export function createLanguageSetting(
  device: Device,
  me: CacheEntry<Me>,
  saveToAccount: (language: Language) => Promise<void>,
): LanguageSetting {
  const { languageTags } = device.locale();
  const language = createStore(firstSpoken(languageTags));
  const declare = (): void => device.declareLanguage?.(language.get());
  language.subscribe(declare);
  declare();

  let chosen: string | null = null;
  function settle(): void {
    const ofAccount = me.get()?.data.language ?? FALLBACK;
    // An account has the fallback even where nobody chose it, so that yields to the device's.
    language.set(firstSpoken([chosen, ofAccount === FALLBACK ? null : ofAccount, ...languageTags]));
  }
  me.subscribe(settle);

  return {
    get: language.get,
    subscribe: language.subscribe,
    async restore() {
      chosen = await device.storage.get(STORAGE_KEY);
      settle();
    },
    async choose(choice) {
      chosen = choice;
      settle();
      await Promise.all([device.storage.set(STORAGE_KEY, choice), saveToAccount(choice)]);
    },
  };
}
