import { foldText } from '@attendance/domain/typed';

/** Without case, accents or punctuation. */
export function wordsOf(text: string): string[] {
  return foldText(text.normalize('NFKC')).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}
