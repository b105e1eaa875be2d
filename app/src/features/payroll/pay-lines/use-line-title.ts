import type { TimesheetLine } from '@attendance/contract';
import { useStrings } from '#i18n';
import { strings } from './strings';
import { useRuleSentence } from './use-rule-sentence';

type Titled = Pick<TimesheetLine, 'kind' | 'code' | 'name' | 'rule'> & { jobName?: string | null };

/** What a line, or a sum of like lines, pays for: "After 40 hours in a week · Till". */
export function useLineTitle(): (line: Titled) => string {
  const t = useStrings(strings);
  const sentenceOf = useRuleSentence();

  function titleOf({ kind, code, name, rule }: Titled): string {
    if (kind === 'overtime' && rule) return sentenceOf({ ...rule, roundUpMinutes: undefined });
    if (name) return kind === 'premium' ? t.premium(name) : name;
    return code === 'sick' ? t.sick : t.kinds[kind];
  }
  return (line) => [titleOf(line), line.jobName].filter(Boolean).join(' · ');
}
