import type { Language } from '@attendance/contract';
import type { Database, PushRow, PushTopic } from '#db';

export interface PushMessage {
  title: string;
  body: string;
  /** `path` is the screen of the app that a tap opens. */
  data: { path: string } & Record<string, string>;
}

/**
 * How the pushes of one topic get their text. It reads the subjects of a whole batch, and returns
 * a function that renders each push, or gives undefined where there is nothing left to say.
 */
export type PushRenderer = (
  db: Database,
  subjects: { companyIds: string[]; ids: string[] },
) => Promise<(push: PushRow, language: Language) => PushMessage | undefined>;

const OTHERS: Record<Language, (count: number) => string> = {
  en: (count) => (count === 1 ? '1 other' : `${count} others`),
  tr: (count) => `${count} kişi daha`,
};

/** "Ayşe, Can, Elif, and 12 others". */
export function listNames(names: string[], total: number, language: Language): string {
  const others = total - names.length;
  return new Intl.ListFormat(language).format(
    others > 0 ? [...names, OTHERS[language](others)] : names,
  );
}

export type PushRenderers = Record<PushTopic, PushRenderer>;
