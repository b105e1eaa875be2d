import type { ShiftRequest } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useAction, useGo, useMembership, useWrite } from '#runtime';
import { Button, Column, Pill, Row, Text, useConfirm, type Tone } from '#ui';
import { useShiftStrings } from '../use-shift-strings';
import { requestStrings } from './strings';

const TONE_OF: Record<ShiftRequest['status'], Tone> = {
  open: 'attention',
  approved: 'primary',
  declined: 'error',
  withdrawn: 'neutral',
  cancelled: 'neutral',
};

interface RequestRowProps {
  request: ShiftRequest;
  linksToShift?: boolean;
}

/** What was asked, and what became of it. */
export function RequestRow({ request, linksToShift }: RequestRowProps): ReactNode {
  const t = useStrings(requestStrings);
  const format = useFormat();
  const describe = useShiftStrings();
  const write = useWrite();
  const go = useGo();
  const confirm = useConfirm();
  const { id, status, reason, note, decidedAt, decidedBy } = request;
  const instead = request.granted?.isAsAsked === false ? request.granted : null;
  const { memberId, may } = useMembership();
  const isOwn = memberId === request.memberId;
  const shiftId = linksToShift ? request.shiftId : null;

  const withdraw = useAction(async () => {
    if (await confirm({ title: t.withdrawTitle, body: t.withdrawBody, action: t.withdraw }))
      await write('withdrawRequest', { params: { id }, revision: request.revision });
  });

  return (
    <Column gap={8} style={{ paddingVertical: 14 }}>
      <Row align="flex-start">
        <Column gap={0} grow>
          <Text variant="strong">
            {instead ? describe.times(instead) : describe.askOf(request)}
          </Text>
          <Text variant="caption">{`${describe.day(instead?.startAt ?? request.at)} · ${describe.kindOf(request)}`}</Text>
        </Column>
        <Pill label={t.status[status]} tone={TONE_OF[status]} />
      </Row>
      {instead && (
        <Text color="attention">{t.otherTimes(describe.askOf(request, instead.startAt))}</Text>
      )}
      {reason ? <Text>{`“${reason}”`}</Text> : null}
      {decidedBy && decidedAt ? (
        <Column gap={0}>
          <Text variant="caption">{`${format.person(decidedBy)} · ${format.dateTime(decidedAt)}`}</Text>
          {note ? <Text>{`“${note}”`}</Text> : null}
        </Column>
      ) : null}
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
    </Column>
  );
}
