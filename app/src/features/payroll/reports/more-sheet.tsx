import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useGo } from '#runtime';
import { ListCard, ListRow, Sheet } from '#ui';
import { AuditLogRow } from '../../company/audit';
import { BalanceReportRow } from '../balances';
import { FILE_ICONS, fileStrings, type ReportFile } from '../exports';
import { lockStrings, type LockMove } from '../lock';
import { PayrollFileRow } from '../payroll-files';

const OTHER_FILES = ['getWorkbook', 'getPayrollCsv', 'printTimesheets'] as const;

interface MoreSheetProps {
  title: string;
  moves: LockMove[];
  onMove: (move: LockMove) => void;
  onShare: (file: ReportFile) => unknown;
  onClose: () => void;
}

export function MoreSheet({ title, moves, onMove, onShare, onClose }: MoreSheetProps): ReactNode {
  const { names, hints } = useStrings(fileStrings);
  const { history } = useStrings(lockStrings);
  const go = useGo();
  const closingFirst = (act: () => unknown) => (): void => {
    onClose();
    act();
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        <PayrollFileRow onLeave={onClose} />
        {OTHER_FILES.map((file) => (
          <ListRow
            key={file}
            icon={FILE_ICONS[file]}
            title={names[file]}
            subtitle={hints[file]}
            onPress={closingFirst(() => onShare(file))}
          />
        ))}
      </ListCard>
      <BalanceReportRow onOpen={onClose} />
      <ListCard>
        {moves.map((move) => (
          <ListRow
            key={move.label}
            icon={move.icon}
            title={move.label}
            onPress={() => onMove(move)}
          />
        ))}
        <ListRow
          icon={ScrollText}
          title={history}
          onPress={closingFirst(() => go.to('LockHistory'))}
        />
        <AuditLogRow onOpen={onClose} />
      </ListCard>
    </Sheet>
  );
}
