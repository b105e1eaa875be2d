import type { PersonRow } from './rows';
import type { RotaWords } from './use-rota-words';

/** "32.5 h · $683". A cost from before the latest edit is not shown. */
export function summaryOf(
  { minutes, cents, isStale }: PersonRow,
  words: RotaWords,
  showsCost: boolean,
): string {
  const hours = words.hours(minutes);
  if (!showsCost || cents === undefined) return hours;
  return `${hours} · ${isStale ? '…' : words.cost(cents)}`;
}
