import { FORMER_EMPLOYEE, type RequestFields } from '@attendance/contract';
import { isoOrNull, toIso } from '@attendance/domain/calendar';
import type { AnyRequestRow } from '#db';

export function presentDecision(
  { id, memberId, status, createdAt, decidedAt, deciderId }: AnyRequestRow,
  deciderName?: string | null,
): Omit<RequestFields, 'revision'> {
  return {
    id,
    memberId,
    status,
    createdAt: toIso(createdAt),
    decidedAt: isoOrNull(decidedAt),
    decidedBy: deciderId && (deciderName ?? FORMER_EMPLOYEE),
  };
}
