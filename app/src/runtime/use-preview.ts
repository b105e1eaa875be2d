import { useEffect, useEffectEvent, useState } from 'react';
import { useClient } from './app-context';

const TYPING_PAUSE_MS = 350;

export interface Preview<Answer> {
  answer?: Answer;
  error?: unknown;
}

/** Nothing, until there is an answer to this very question. It is never cached: shifts move it. */
export function usePreview<Question, Answer>(
  question: Question | null,
  ask: (api: ReturnType<typeof useClient>['api'], question: Question) => Promise<Answer>,
): Preview<Answer> {
  const { api } = useClient();
  const key = JSON.stringify(question);
  const [latest, setLatest] = useState<{ key: string; preview: Preview<Answer> }>();
  const askNow = useEffectEvent(() => (question === null ? null : ask(api, question)));

  useEffect(() => {
    let isWanted = true;
    const keep = (preview: Preview<Answer>): void => {
      if (isWanted) setLatest({ key, preview });
    };
    const timer = setTimeout(() => {
      askNow()?.then(
        (answer) => keep({ answer }),
        (error: unknown) => keep({ error }),
      );
    }, TYPING_PAUSE_MS);
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [key]);

  return latest?.key === key ? latest.preview : {};
}
