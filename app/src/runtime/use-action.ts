import { useRef, useState } from 'react';
import { describeFailure, useFormat } from '../i18n';
import { useToast } from '../ui';
import { useRefreshAll } from './use-query';

export interface Action<Args extends unknown[]> {
  run: (...args: Args) => Promise<void>;
  busy: boolean;
}

/** For work to return when it has only queued something, whose sender keeps the screens up to date. */
export const QUEUED = Symbol('queued');

/**
 * Work that a tap starts. A second tap meanwhile is ignored, a failure is shown (in a toast,
 * unless `onFailure` shows it), and what is in view is refreshed afterwards.
 */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  onFailure?: (error: unknown) => void,
): Action<Args> {
  const toast = useToast();
  const { language } = useFormat();
  const refreshAll = useRefreshAll();
  const [busy, setBusy] = useState(false);
  const isRunning = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    let outcome: unknown;
    try {
      outcome = await work(...args);
    } catch (error) {
      if (onFailure) onFailure(error);
      else toast(describeFailure(language, error), 'error');
    }
    if (outcome !== QUEUED) void refreshAll();
    isRunning.current = false;
    setBusy(false);
  }

  return { run, busy };
}
