import type { Instant } from '../calendar';

export const PUNCH_KINDS = ['start', 'end', 'exit', 'break', 'switch'] as const;
export type PunchKind = (typeof PUNCH_KINDS)[number];

/**
 * When a punch happened on the server's clock. A phone is trusted only for how long the punch
 * waited (`sentAt` less `at`), which is the same whatever its clock is set to.
 */
export function punchTime(
  arrivedAt: Instant,
  { at, sentAt }: { at: string; sentAt?: string },
): Instant {
  return arrivedAt - Math.max(0, (sentAt ? Date.parse(sentAt) : arrivedAt) - Date.parse(at));
}
