import { standingOf } from '@attendance/contract';
import CheckCheck from 'lucide-react-native/icons/check-check';
import FileDown from 'lucide-react-native/icons/file-down';
import Flag from 'lucide-react-native/icons/flag';
import { useMemo, useState, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useGo, useMembership } from '#runtime';
import type { ButtonProps, GridPlace } from '#ui';
import { LockSheet, useLockMoves, type LockMove } from '../../lock';
import { usePayrollProgram } from '../../payroll-files';
import { daysToCheck } from '../rows';
import { strings } from '../strings';
import { useApprove } from '../use-approve';
import type { GridPeriod } from '../use-grid-period';
import type { Timesheets } from '../use-timesheets';
import type { ClosingStep } from './closing-strip';

interface ClosingSteps {
  steps: ClosingStep[];
  /** What there is to do next, for the screen's main button. */
  action: ButtonProps | undefined;
  sheet: ReactNode;
}

/**
 * Check, approve, lock, file: those of them that the company uses and the reader has a part in.
 * A team's rows, or a search's, do not show that the period is ready to lock.
 */
export function useClosing(
  { rows, sums, isNarrowed, unlisted }: Timesheets,
  period: GridPeriod,
  onOpen: (place: GridPlace) => void,
): ClosingSteps {
  const t = useStrings(strings);
  const { company, may } = useMembership();
  const [move] = useLockMoves(period);
  const approving = useApprove(period);
  const go = useGo();
  const program = usePayrollProgram();
  const [locking, setLocking] = useState<LockMove | null>(null);
  const openFile = (): void => go.to('PayrollFile', period.query);
  const [first] = useMemo(() => rows.flatMap(daysToCheck), [rows]);
  const isLocked = period.to <= (company.lockedThrough ?? '');
  const actions: ButtonProps[] = [];

  const check = first && {
    label: t.checkDays(sums.daysToCheck),
    onPress: () => onOpen({ ...first }),
  };
  const steps: ClosingStep[] = [{ label: t.checked, ...check, isDone: !check }];

  if (company.approvals !== 'off') {
    const { ready, due, approved } = sums;
    function approveReady(): unknown {
      const shown = rows.filter(
        (row) => standingOf(row) === 'ready' && may('shifts.review', row.memberId),
      );
      return approving.run(shown, shown.length < ready ? unlisted : undefined);
    }
    const onPress = ready > 0 ? approveReady : undefined;
    steps.push({
      label: t.approve,
      detail: due > 0 ? t.ofPeople(approved, due) : undefined,
      isDone: approved === due,
      onPress,
    });
    if (onPress)
      actions.push({
        label: t.approveReady(ready),
        icon: CheckCheck,
        busy: approving.busy,
        onPress,
      });
  }
  if (check && may('shifts.review')) actions.push({ ...check, icon: Flag });

  const { partOf } = period;
  if (may('payroll.read') && partOf) {
    steps.push({ label: t.wholePeriod, isDone: false, onPress: () => period.show(partOf) });
  } else if (may('payroll.read')) {
    const hasEnded = isLocked || move?.through === period.to;
    const lock = move && hasEnded ? { ...move, onPress: () => setLocking(move) } : undefined;
    const scope = isNarrowed && !isLocked ? t.forEveryone : undefined;
    const file = { label: program ? t.fileFor(program) : t.file, onPress: openFile };
    steps.push(
      {
        label: isLocked ? t.standings.locked : t.lock,
        detail: hasEnded || !may('payroll.lock') ? scope : t.onceEnded,
        isDone: isLocked,
        onPress: lock?.onPress,
      },
      { ...file, isDone: false },
    );
    if (isLocked) actions.push({ ...file, icon: FileDown });
    else if (lock && !isNarrowed) actions.push(lock);
  }

  return {
    steps,
    action: actions[0],
    sheet: locking && (
      <LockSheet move={locking} onClose={() => setLocking(null)} onLocked={openFile} />
    ),
  };
}
