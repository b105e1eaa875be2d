import type { ShiftRequest } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useAction, useGo, useMembership, useWrite } from '#runtime';
import { Button, Row, useConfirm } from '#ui';
import { RequestSummary } from '../../../messaging/decisions';
import { useShiftStrings } from '../use-shift-strings';
import { requestStrings } from './strings';

interface RequestRowProps {
  request: ShiftRequest;
  linksToShift?: boolean;
}

/** What was asked, and what became of it. */
export function RequestRow({ request, linksToShift }: RequestRowProps): ReactNode {
  const t = useStrings(requestStrings);
  const describe = useShiftStrings();
  const write = useWrite();
  const go = useGo();
  const confirm = useConfirm();
  const { id, status, reason, note } = request;
  const instead = request.granted?.isAsAsked === false ? request.granted : null;
  const { memberId, may } = useMembership();
  const isOwn = memberId === request.memberId;
  const shiftId = linksToShift ? request.shiftId : null;

  const withdraw = useAction(async () => {
    if (await confirm({ title: t.withdrawTitle, body: t.withdrawBody, action: t.withdraw }))
      await write('withdrawRequest', { params: { id }, revision: request.revision });
  });

  return (
    <RequestSummary
      request={request}
      title={instead ? describe.times(instead) : describe.askOf(request)}
      caption={`${describe.day(instead?.startAt ?? request.at)} · ${describe.kindOf(request)}`}
      warning={instead && t.otherTimes(describe.askOf(request, instead.startAt))}
      reason={reason}
      answer={note}
    >
      {(status === 'open' || shiftId !== null) && (
        <Row wrap gap={8}>
          {shiftId !== null && (
            <Button
              label={t.openShift}
              look="soft"
              compact
              onPress={() => go.to('Shift', { shiftId })}
            />
          )}
          {status === 'open' &&
            (isOwn ? (
              <Button
                label={t.withdraw}
                look="soft"
                compact
                busy={withdraw.busy}
                onPress={withdraw.run}
              />
            ) : (
              may('shifts.review') && (
                <Button label={t.decide} look="soft" compact onPress={() => go.to('Review')} />
              )
            ))}
        </Row>
      )}
    </RequestSummary>
  );
}
