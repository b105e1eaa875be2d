import { identicalBlocks } from '@attendance/domain/schedules';
import { inTransaction, lockCompany } from '#db';
import type { UseCase } from '../../../feature';
import { unlessRepeated } from '../../identity/writes';
import { assertDaysSeen, loadRota, saveDrafts, scopeOfDays } from '../schedules';

export const saveRotaDraft: UseCase<'saveRotaDraft'> = ({ db, clock }, request) => {
  const { companyId } = request.caller;
  const { days } = request.body;
  return inTransaction(db, async (tx) => {
    await unlessRepeated(tx, request, clock(), async () =>
      saveDrafts(tx, await lockCompany(tx, companyId), days),
    );

    // Still under the lock, or a revision could be that of someone else's next edit.
    const company = await lockCompany(tx, companyId);
    const saved = days.map(({ memberId, date }) => ({ memberId, date }));
    const { range, memberIds } = scopeOfDays(saved);
    const revisionOf = await assertDaysSeen(tx, companyId, saved);
    const { published, drafted } = await loadRota(tx, company, range, memberIds);
    return {
      days: saved.map((day) => {
        const blocks = drafted.blocksOf(day.memberId)(day.date);
        const isDraft = !identicalBlocks(blocks, published.blocksOf(day.memberId)(day.date));
        return { ...day, blocks, isDraft, revision: revisionOf(day) };
      }),
    };
  });
};
