import type { Leave } from '@attendance/contract';
import { addDays } from '@attendance/domain/calendar';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useAction, useGo, useMembership, useToday, useWrite } from '#runtime';
import { Button, Row, useConfirm } from '#ui';
import { RequestSummary } from '../../messaging/decisions';
import { useLeaveTypes } from '../../terms/leave-types';
import { CoverButton } from '../open-shifts';
import { strings } from './strings';
import { useLeaveWords } from './use-leave-words';

/** A record of leave, and whatever the reader may still do to it. */
export function LeaveRow({ leave }: { leave: Leave }): ReactNode {
  const t = useStrings(strings);
  const words = useLeaveWords();
  const today = useToday();
  const write = useWrite();
  const confirm = useConfirm();
  const go = useGo();
  const { nameOf, all: types } = useLeaveTypes();
  const { may, company, memberId: ownId } = useMembership();
  const { id, memberId, status, from, to, revision } = leave;
  const mayDecide = may('rota.change', memberId);
  const isOwn = memberId === ownId;
  const isOpen = status === 'open';

  const cancelling = useAction(async () => {
    const question = isOpen
      ? { title: t.withdrawTitle, body: t.withdrawBody, action: t.withdraw }
      : { title: t.cancelTitle, body: t.cancelBody, action: t.cancel, destructive: true };
    if (await confirm(question)) await write('cancelLeave', { params: { id }, body: {}, revision });
  });
  const ending = useAction(async () => {
    const body = { from: addDays(today, 1), to, kind: null };
    if (await confirm({ title: t.endEarly, body: t.endEarlyBody, action: t.endEarly }))
      await write('setAbsence', { params: { id: memberId }, body, revision: undefined });
  });

  const isApproved = status === 'approved';
  const isImposed = types.find((type) => type.id === leave.typeId)?.kind === 'absence';
  const mayCancel =
    isApproved &&
    (mayDecide ? from > (company.lockedThrough ?? '') : isOwn && !isImposed && from > today);
  const buttons = [
    (mayCancel || (isOpen && isOwn)) && {
      label: isOpen ? t.withdraw : t.cancel,
      busy: cancelling.busy,
      onPress: cancelling.run,
    },
    isApproved &&
      mayDecide &&
      from <= today &&
      today < to && { label: t.endEarly, busy: ending.busy, onPress: ending.run },
    isOpen && mayDecide && { label: t.decide, onPress: () => go.to('Review') },
  ].filter((button) => button !== false);

  return (
    <RequestSummary
      request={leave}
      title={words.days(leave)}
      caption={nameOf(leave.typeId)}
      reason={leave.note}
      answer={leave.decisionNote}
    >
      {buttons.length > 0 && (
        <Row wrap gap={8}>
          {buttons.map((button) => (
            <Button key={button.label} look="soft" compact {...button} />
          ))}
          {(isApproved || isOpen) && <CoverButton memberId={memberId} from={from} to={to} />}
        </Row>
      )}
    </RequestSummary>
  );
}
