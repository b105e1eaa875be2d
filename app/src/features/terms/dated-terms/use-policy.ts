import type { LocalDate } from '@attendance/domain/calendar';
import { policyOn, type DatedPolicy } from '@attendance/domain/pay';
import { useQuery, useToday } from '#runtime';

/** The rules in force on a date, by default today, once they are known. */
export function usePolicy(date?: LocalDate): DatedPolicy | undefined {
  const today = useToday();
  const policies = useQuery('listPayRules').data?.items;
  return policies && policyOn(policies, date ?? today);
}
