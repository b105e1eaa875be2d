import type { Language } from '@attendance/contract';
import { ApiError, type FailureCode } from '../../client/api-error';
import { apiKeyProblems } from './api-keys';
import { correctionProblems } from './correction';
import { coverProblems } from './cover';
import { doorProblems } from './door';
import { exportProblems } from './export';
import { generalProblems } from './general';
import { payProblems } from './pay';
import { punchProblems } from './punch';
import { scheduleProblems } from './schedule';
import { leaveProblems } from './leave';
import { memberProblems } from './members';
import { teamProblems } from './teams';

/** The kiosk shows the one left out as a success. */
type ShownCode = Exclude<FailureCode, 'sent_for_approval'>;

/** A sentence for each problem code, and for each reason that a field can be refused for. */
function problemsIn(
  language: Language,
): Record<ShownCode, string> & Record<string, string | undefined> {
  return {
    ...generalProblems[language],
    ...punchProblems[language],
    ...payProblems[language],
    ...scheduleProblems[language],
    ...coverProblems[language],
    ...leaveProblems[language],
    ...correctionProblems[language],
    ...memberProblems[language],
    ...teamProblems[language],
    ...apiKeyProblems[language],
    ...doorProblems[language],
    ...exportProblems[language],
  };
}

export function describeReason(language: Language, reason: string | undefined): string {
  return problemsIn(language)[reason ?? ''] ?? generalProblems[language].invalid_input;
}

export function describeFailure(language: Language, error: unknown): string {
  if (!(error instanceof ApiError)) return generalProblems[language].internal;
  return (
    problemsIn(language)[error.errors[0]?.reason ?? ''] ?? describeReason(language, error.code)
  );
}
