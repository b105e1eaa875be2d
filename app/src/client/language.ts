import { LANGUAGES, type Language } from '@attendance/contract';
import type { Device, Signal } from '../device/ports';
import { createStore } from './store';

export interface LanguageSetting extends Signal<Language> {
  restore(): Promise<void>;
  choose(language: Language): Promise<void>;
}

const STORAGE_KEY = 'language';

export function firstSpoken(tags: readonly (string | null)[]): Language {
  return (
    tags.flatMap((tag) => LANGUAGES.filter((language) => tag?.split('-')[0] === language))[0] ??
    'en'
  );
}

/** The device's language, until the person chooses one. */
export function createLanguageSetting(device: Device): LanguageSetting {
  const { languageTags } = device.locale();
  const language = createStore(firstSpoken(languageTags));
  const declare = (): void => device.declareLanguage?.(language.get());
  language.subscribe(declare);
  declare();

  return {
    get: language.get,
    subscribe: language.subscribe,
    async restore() {
      language.set(firstSpoken([await device.storage.get(STORAGE_KEY), ...languageTags]));
    },
    choose(choice) {
      language.set(choice);
      return device.storage.set(STORAGE_KEY, choice);
    },
  };
}
