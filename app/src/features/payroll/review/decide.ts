import { failedWith } from '#client';
import type { ReviewOutcome } from './strings';

/** Sends a decision, and tells its outcome, or that someone else came first. */
export async function decide(
  send: () => unknown,
  outcome: ReviewOutcome,
  onDecided: (outcome: ReviewOutcome) => void,
): Promise<void> {
  try {
    await send();
    onDecided(outcome);
  } catch (error) {
    if (!failedWith(error, 'changed_meanwhile')) throw error;
    onDecided('changed');
  }
}
