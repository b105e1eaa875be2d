import { useState, type ReactNode } from 'react';
import { failedWith } from '#client';
import { commonStrings, describeFailure, describeReason, useFormat, useStrings } from '#i18n';
import { Loaded, useAction, useGo, useQuery, useWrite } from '#runtime';
import { Button, Notice, Sheet, Text, useToast } from '#ui';
import { UnlockPreview, useUnlockPreview } from '../cost-preview';
import { BeforeLocking } from './before-locking';
import { lockStrings } from './strings';
import type { LockMove } from './use-lock-moves';

/** Asks before the lock moves, and says what is in its way. */
export function LockSheet({ move, onClose }: { move: LockMove; onClose: () => void }): ReactNode {
  const t = useStrings(lockStrings);
  const { cancel } = useStrings(commonStrings);
  const { language } = useFormat();
  const write = useWrite();
  const go = useGo();
  const toast = useToast();
  const [failure, setFailure] = useState<unknown>(null);
  const isLocking = move.kind === 'lock';
  const moves = useUnlockPreview(isLocking ? null : move.through);
  const check = useQuery('getUnsettled', { query: { to: move.through } }, { enabled: isLocking });

  const moving = useAction(async () => {
    setFailure(null);
    await write('setLock', { body: { through: move.through }, revision: move.revision });
    toast(t.done[move.kind]);
    onClose();
  }, setFailure);

  function seeTo(obstacle?: string): void {
    onClose();
    go.to(obstacle === 'open_shifts' ? 'Live' : 'Review');
  }

  return (
    <Sheet
      title={move.label}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t[move.kind]}
            look={isLocking ? 'primary' : 'danger'}
            disabled={isLocking ? !check.data : !moves.answer && !moves.error}
            busy={moving.busy}
            onPress={moving.run}
          />
          <Button label={cancel} look="plain" onPress={onClose} />
        </>
      }
    >
      <Text>{move.consequence}</Text>
      {!isLocking && <UnlockPreview {...moves} />}
      {failedWith(failure, 'needs_review') ? (
        <>
          <Text variant="strong" role="alert">
            {t.inTheWay}
          </Text>
          {failure.errors.map(({ reason }) => (
            <Notice
              key={reason}
              title={describeReason(language, reason)}
              onPress={() => seeTo(reason)}
            />
          ))}
        </>
      ) : (
        failure !== null && <Notice tone="error" title={describeFailure(language, failure)} />
      )}
      {isLocking && (
        <Loaded query={check}>
          {(unsettled) => <BeforeLocking unsettled={unsettled} onLeave={onClose} />}
        </Loaded>
      )}
    </Sheet>
  );
}
