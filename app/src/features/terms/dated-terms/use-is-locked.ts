import type { LocalDate } from '@attendance/domain/calendar';
import { useMembership } from '#runtime';

export function useIsLocked(): (date: LocalDate) => boolean {
  const { lockedThrough } = useMembership().company;
  return (date) => lockedThrough !== null && date <= lockedThrough;
}
