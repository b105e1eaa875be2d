import type { ShiftDetails } from '@attendance/contract';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Loaded, useAction, useGo, useMembership, useParams, useQuery, useWrite } from '#runtime';
import { Button, Heading, ListCard, Screen } from '#ui';
import { ReasonSheet } from '../forms/reason-sheet';
import { formStrings } from '../forms/strings';
import { RequestRow } from '../requests/request-row';
import { ShiftHistory } from './shift-history';
import { ShiftSummary } from './shift-summary';
import { shiftStrings } from './strings';
import { useAcceptShift } from './use-accept-shift';

export default function ShiftScreen(): ReactNode {
  const t = useStrings(shiftStrings);
  const format = useFormat();
  const { may, memberId } = useMembership();
  const [{ shiftId }] = useParams<'Shift'>();
  const query = useQuery('getShift', { params: { id: shiftId } });
  const { data } = query;
  const canChange = data !== undefined && !data.locked && data.state !== 'voided';
  const mayCorrect = may('shifts.review', data?.memberId);
  const mayAsk = may('shifts.work', data?.memberId);

  return (
    <Screen
      title={t.shift}
      eyebrow={
        data && (mayCorrect || data.memberId !== memberId)
          ? format.person(data.employee)
          : undefined
      }
      footer={canChange && (mayCorrect || mayAsk) && <MainActions shift={data} />}
    >
      <Loaded query={query}>
        {(shift) => (
          <>
            <ShiftSummary shift={shift} />
            {shift.requests.length > 0 && (
              <>
                <Heading>{t.requests}</Heading>
                <ListCard>
                  {shift.requests.map((request) => (
                    <RequestRow key={request.id} request={request} />
                  ))}
                </ListCard>
              </>
            )}
            <Heading>{t.history}</Heading>
            <ShiftHistory history={shift.history} />
            {mayCorrect && !shift.locked && <VoidOrRestore shift={shift} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function MainActions({
  shift: { id, memberId, revision, needsReview },
}: {
  shift: ShiftDetails;
}): ReactNode {
  const t = useStrings(formStrings);
  const go = useGo();
  const mayCorrect = useMembership().may('shifts.review', memberId);
  const { label, accept } = useAcceptShift();
  const accepting = useAction(() => accept({ id, revision }));
  return (
    <>
      {mayCorrect && needsReview && (
        <Button
          label={label}
          icon={Check}
          look="soft"
          busy={accepting.busy}
          onPress={accepting.run}
        />
      )}
      <Button
        label={mayCorrect ? t.correct : t.askCorrection}
        icon={PencilLine}
        onPress={() => go.to('CorrectShift', { shiftId: id })}
      />
    </>
  );
}

function VoidOrRestore({ shift: { id, revision, state } }: { shift: ShiftDetails }): ReactNode {
  const t = useStrings(shiftStrings);
  const write = useWrite();
  const [isAsking, setIsAsking] = useState(false);
  const { route, body, ...button } =
    state === 'voided'
      ? ({
          route: 'restoreShift',
          body: t.restoreBody,
          label: t.restore,
          icon: Undo2,
          look: 'primary',
        } as const)
      : ({
          route: 'voidShift',
          body: t.voidBody,
          label: t.void,
          icon: Ban,
          look: 'danger',
        } as const);
  return (
    <>
      <Button {...button} compact onPress={() => setIsAsking(true)} />
      <ReasonSheet
        key={state}
        isOpen={isAsking}
        action={button.label}
        look={button.look}
        body={body}
        save={(reason) => write(route, { params: { id }, body: { reason }, revision })}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
