import type { CoverRequest } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useAction, useMembership, useWrite } from '#runtime';
import { Button, Row, Text } from '#ui';
import { RequestSummary } from '../../messaging/decisions';
import { strings } from './strings';
import { useCoverWords } from './use-cover-words';

/** A swap or a claim as one of the people in it sees it, with what they may still do. */
export function CoverRequestRow({ request }: { request: CoverRequest }): ReactNode {
  const t = useStrings(strings);
  const { person } = useFormat();
  const words = useCoverWords();
  const write = useWrite();
  const { memberId: ownId, may } = useMembership();
  const { id, memberId, status, employee, colleague, withDate, isAccepted } = request;
  const isAsker = memberId === ownId;
  const other = colleague && person(isAsker ? colleague : employee);
  const answering = useAction(
    (answer: 'acceptSwap' | 'declineCoverRequest' | 'withdrawCoverRequest') =>
      write(answer, { params: { id }, body: {} }),
  );
  const button = (label: string, answer: Parameters<typeof answering.run>[0]): ReactNode => (
    <Button
      label={label}
      look={answer === 'acceptSwap' ? 'primary' : 'soft'}
      compact
      disabled={answering.busy}
      onPress={() => answering.run(answer)}
    />
  );

  function describeWait(): string {
    if (isAccepted) return may('rota.change', ownId) ? t.notYourOwn : t.waitsForApproval;
    return isAsker ? t.waitsFor(other ?? '') : t.waitsForYou;
  }
  const titleOf = withDate ? t.swapWith : isAsker ? t.givingTo : t.givenBy;
  return (
    <RequestSummary
      request={request}
      title={other ? titleOf(other) : t.openShift}
      caption={status === 'open' ? describeWait() : words.kind(request)}
      reason={request.note}
      answer={request.decisionNote}
    >
      {words.moves(request).map((line) => (
        <Text key={line}>{line}</Text>
      ))}
      {status === 'lapsed' && <Text variant="caption">{t.lapsed}</Text>}
      {status === 'open' && (
        <Row wrap gap={8}>
          {!isAsker && !isAccepted && button(t.accept, 'acceptSwap')}
          {isAsker
            ? button(t.withdraw, 'withdrawCoverRequest')
            : button(t.decline, 'declineCoverRequest')}
        </Row>
      )}
    </RequestSummary>
  );
}
