import { hasUnlikelyEnd } from '@attendance/domain/shifts';
import type { ReviewFix, ReviewItem } from '@attendance/contract';
import { useFormat, useStrings } from '#i18n';
import { useClient, useGo, useWrite } from '#runtime';
import { useAcceptShift, useShiftStrings } from '../../clock/corrections';
import { strings, type ReviewOutcome } from './strings';
import { useItemStrings } from './use-item-strings';

export interface ReviewOption {
  label: string;
  choose: () => unknown;
  /** For one that settles the item, rather than leading on to a form. */
  outcome?: ReviewOutcome;
}

/** The likeliest comes first. */
type Options = [ReviewOption, ...ReviewOption[]];
type ItemOf<Kind> = Extract<ReviewItem, { kind: Kind }>;

export function useOptions(item: ReviewItem, onDecline: () => void): Options {
  const t = useStrings(strings);
  const { wallClock, time } = useFormat();
  const { api } = useClient();
  const write = useWrite();
  const go = useGo();
  const describeItem = useItemStrings();
  const describeShift = useShiftStrings();
  const { label: acceptLabel, accept } = useAcceptShift();
  const { id, memberId } = item;

  function applying(fix: ReviewFix): ReviewOption {
    const { shift, startAt, endAt } = fix;
    const label = describeItem.fix(fix);
    const reason = item.kind === 'refused_punch' ? t.punchReason : label;
    const choose = (): Promise<unknown> =>
      shift
        ? write('correctShift', {
            params: { id: shift.id },
            body: { ...newTimesOf(fix), reason },
            revision: shift.revision,
          })
        : write('addShift', { body: { memberId, startAt, endAt, reason } });
    return { label, choose, outcome: 'fixed' };
  }

  function forShift({ fix, shift }: ItemOf<'shift'>): Options {
    const asItIs: ReviewOption = {
      label: acceptLabel,
      choose: () => accept(shift),
      outcome: 'accepted',
    };
    const choose = (): void => go.to('CorrectShift', { shiftId: id });
    if (fix) return [applying(fix), asItIs, { label: t.otherTimes, choose }];
    if (hasUnlikelyEnd(shift)) return [{ label: t.enterTimes, choose }, asItIs];
    return [asItIs, { label: t.otherTimes, choose }];
  }

  function forPunch({ fix, edge, at, locked }: ItemOf<'refused_punch'>): Options {
    const dismiss: ReviewOption = {
      label: t.dismiss,
      choose: () => api.call('dismissRefusedPunch', { params: { id } }),
      outcome: 'dismissed',
    };
    const choose = (): void =>
      fix?.shift
        ? go.to('CorrectShift', { shiftId: fix.shift.id })
        : go.to('MissingShift', {
            memberId,
            date: wallClock.dateAt(Date.parse(at)),
            [edge]: time(at),
          });
    if (locked) return [dismiss];
    if (!fix) return [{ label: t.enterTimes, choose }, dismiss];
    const byHand = { label: t.otherTimes, choose };
    return fix.basis === 'recorded' ? [dismiss, byHand] : [applying(fix), dismiss, byHand];
  }

  function forRequest({ fix, locked, request }: ItemOf<'request'>): Options {
    const decline = { label: t.decline, choose: onDecline };
    const choose = (): void => go.to('ApproveRequest', { requestId: id });
    if (locked) return [decline];
    if (!fix) return [{ label: t.enterTimes, choose }, decline];
    const approve: ReviewOption = {
      label: fix.basis === 'asked' ? t.approve : t.approveAs(describeShift.times(fix)),
      choose: () =>
        write('approveRequest', {
          params: { id },
          body: { ...newTimesOf(fix), shiftRevision: fix.shift?.revision ?? 0 },
          revision: request.revision,
        }),
      outcome: 'approved',
    };
    return [approve, decline, { label: t.otherTimes, choose }];
  }

  if (item.kind === 'shift') return forShift(item);
  if (item.kind === 'refused_punch') return forPunch(item);
  if (item.kind === 'request') return forRequest(item);
  return [{ label: t.setRate, choose: () => go.to('Rates', { memberId }) }];
}

/** Without the time that stays. */
function newTimesOf({ shift, startAt, endAt }: ReviewFix): { startAt?: string; endAt?: string } {
  return {
    ...(startAt !== shift?.startAt && { startAt }),
    ...(endAt && endAt !== shift?.endAt && { endAt }),
  };
}
