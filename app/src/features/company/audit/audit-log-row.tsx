import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useGo, useMembership } from '#runtime';
import { ListRow } from '#ui';
import { strings } from './strings';

/** Leads to as much of the log as the reader may see, or to one member's part of it. */
export function AuditLogRow({
  memberId,
  onOpen,
}: {
  memberId?: string;
  onOpen?: () => void;
}): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const seesAll = useMembership().may('payroll.read');
  return (
    <ListRow
      icon={FileClock}
      title={seesAll ? t.log : t.ownLog}
      subtitle={seesAll ? t.logHint : t.ownLogHint}
      onPress={() => {
        onOpen?.();
        go.to('Audit', { memberId });
      }}
    />
  );
}
