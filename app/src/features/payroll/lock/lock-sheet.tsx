import { useEffect, useRef, useState, type ReactNode } from 'react';
import { failedWith } from '#client';
import { commonStrings, describeFailure, describeReason, useFormat, useStrings } from '#i18n';
import { Loaded, LongWork, useAction, useGo, useQuery, useWrite } from '#runtime';
import { Button, Notice, Sheet, Text, useToast } from '#ui';
import { UnlockPreview, useUnlockPreview } from '../cost-preview';
import { BeforeLocking } from './before-locking';
import { ClerkQuestions } from './closing/clerk-questions';
import { Differences } from './closing/differences';
import { lockStrings } from './strings';
import type { LockMove } from './use-lock-moves';

interface LockSheetProps {
  move: LockMove;
  onClose: () => void;

  onLocked?: () => void;
}

/** Asks before the lock moves, and says what is in its way. */
export function LockSheet({ move, onClose, onLocked }: LockSheetProps): ReactNode {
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

  const { through, period } = move;
  const relock = useQuery('previewRelock', { query: { through } }, { enabled: isLocking });
  const closing = useQuery('getClosing', { query: { ...period } }, { enabled: Boolean(period) });
  const hasShownAll = check.data && relock.data && (closing.data || !period);

  // A long lock goes on when the sheet is closed, and its refusal must still be seen.
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);
  const showFailure = (error: unknown): void =>
    isOpen.current ? setFailure(error) : toast(describeFailure(language, error), 'error');

  const moving = useAction(async () => {
    setFailure(null);
    await write('setLock', { body: { through: move.through }, revision: move.revision });
    toast(t.done[move.kind]);
    if (!isOpen.current) return;
    onClose();
    if (isLocking) onLocked?.();
  }, showFailure);

  function seeTo(obstacle?: string): void {
    onClose();
    if (obstacle === 'unapproved')
      go.to('Timesheets', check.data?.signOffs?.firstUnapproved ?? undefined);
    else go.to(obstacle === 'open_shifts' ? 'Live' : 'Review');
  }

  return (
    <Sheet
      title={move.label}
      onClose={onClose}
      footer={
        <>
          <LongWork />
          <Button
            label={t[move.kind]}
            look={isLocking ? 'primary' : 'danger'}
            disabled={isLocking ? !hasShownAll : !moves.answer && !moves.error}
            busy={moving.busy}
            onPress={moving.run}
          />
          {!moving.busy && <Button label={cancel} look="plain" onPress={onClose} />}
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
      {isLocking && (
        <Loaded query={relock}>
          {({ wasLocked, items }) => wasLocked && <Differences items={items} />}
        </Loaded>
      )}
      {period && (
        <Loaded query={closing}>
          {(answers) => <ClerkQuestions closing={answers} period={period} />}
        </Loaded>
      )}
    </Sheet>
  );
}
