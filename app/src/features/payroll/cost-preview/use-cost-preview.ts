import type { ProposedChange, Reply } from '@attendance/contract';
import { useEffect, useState } from 'react';
import { useClient } from '#runtime';

const TYPING_PAUSE_MS = 350;

interface Answer {
  cost?: Reply<'previewCost'>;
  error?: unknown;
}

/** Nothing, until there is an answer for this very change. It is never cached: shifts move it. */
export function useCostPreview(change: ProposedChange): Answer {
  const { api } = useClient();
  const question = JSON.stringify(change);
  const [latest, setLatest] = useState<Answer & { question: string }>();

  useEffect(() => {
    let isWanted = true;
    const keep = (answer: Answer): void => {
      if (isWanted) setLatest({ ...answer, question });
    };
    const timer = setTimeout(() => {
      api.call('previewCost', { body: JSON.parse(question) }).then(
        (cost) => keep({ cost }),
        (error: unknown) => keep({ error }),
      );
    }, TYPING_PAUSE_MS);
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [api, question]);

  return latest?.question === question ? latest : {};
}
