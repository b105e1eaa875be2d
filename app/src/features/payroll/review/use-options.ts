import { hasUnlikelyEnd } from '@attendance/domain/shifts';
import type { ReviewFix, HoursItem } from '@attendance/contract';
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
type ItemOf<Kind> = Extract<HoursItem, { kind: Kind }>;

export function useOptions(item: HoursItem, onDecline: () => void): Options {
  const t = useStrings(strings);
  const { wallClock, time } = useFormat();
  const { api } = useClient();
  const write = useWrite();
  const go = useGo();
  const describeItem = useItemStrings();
  const describeShift = useShiftStrings();
  const { label: acceptLabel, accept } = useAcceptShift();
  const { id, memberId } = item;
  const refusedPunchId = item.kind === 'refused_punch' ? id : undefined;

  /** Typing times comes after changing the shift beside them, which they would probably overlap. */
  function withNoFix(
    { obstacle, related }: ItemOf<'refused_punch' | 'request'>,
    byHand: () => void,
  ): Options {
    const enterTimes = { label: obstacle ? t.otherTimes : t.enterTimes, choose: byHand };
    if (!related) return [enterTimes];
    const shiftId = related.id;
    if (obstacle && obstacle !== 'overlap')
      return [{ label: t.openShift, choose: () => go.to('Shift', { shiftId }) }];
    const label = t.changeShift(describeShift.times(related));
    return [
      { label, choose: () => go.to('CorrectShift', { shiftId, refusedPunchId }) },
      enterTimes,
    ];
  }

  function applying(fix: ReviewFix): ReviewOption {
    const { shift, startAt, endAt } = fix;
    const label = describeItem.fix(fix);
    const reason = item.kind === 'refused_punch' ? t.punchReason : label;
    const choose = (): Promise<unknown> =>
      shift
        ? write('correctShift', {
            params: { id: shift.id },
            body: { ...newTimesOf(fix), resumedAt: fix.resumedAt, reason },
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

  function forPunch(refused: ItemOf<'refused_punch'>): Options {
    const { fix, edge, at, locked } = refused;
    const dismiss: ReviewOption = {
      label: t.dismiss,
      choose: () => api.call('dismissRefusedPunch', { params: { id } }),
      outcome: 'dismissed',
    };
    const choose = (): void =>
      fix?.shift
        ? go.to('CorrectShift', { shiftId: fix.shift.id, refusedPunchId })
        : go.to('MissingShift', {
            memberId,
            refusedPunchId,
            date: wallClock.dateAt(Date.parse(at)),
            [edge]: time(at),
          });
    if (locked) return [dismiss];
    if (!fix) return [...withNoFix(refused, choose), dismiss];
    const byHand = { label: t.otherTimes, choose };
    return fix.basis === 'recorded' ? [dismiss, byHand] : [applying(fix), dismiss, byHand];
  }

  function forRequest(asked: ItemOf<'request'>): Options {
    const { fix, locked, request } = asked;
    const decline = { label: t.decline, choose: onDecline };
    const choose = (): void => go.to('ApproveRequest', { requestId: id });
    if (locked) return [decline];
    if (!fix) return [...withNoFix(asked, choose), decline];
    const approve: ReviewOption = {
      label: fix.basis === 'asked' ? t.approve : t.approveAs(describeShift.times(fix)),
      choose: () =>
        write('approveRequest', {
          params: { id },
          body: { startAt: fix.startAt, endAt: fix.endAt, shiftRevision: fix.shift?.revision ?? 0 },
          revision: request.revision,
        }),
      outcome: 'approved',
    };
    if (fix.resumedAt) return [{ ...approve, label: describeItem.fix(fix) }, decline];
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
