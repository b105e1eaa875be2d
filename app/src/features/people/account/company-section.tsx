import Building from 'lucide-react-native/icons/building';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useAction, useClient, useGo, useMembership } from '#runtime';
import { Heading, ListCard, ListRow, useConfirm } from '#ui';
import { AuditLogRow } from '../../company/audit';
import { ApiKeysRow } from '../../identity/api-keys';
import { retentionStrings } from './retention-strings';
import { strings } from './strings';
import { useUnsentCount } from './use-unsent-count';

export function CompanySection(): ReactNode {
  const t = useStrings(strings);
  const retention = useStrings(retentionStrings);
  const { api } = useClient();
  const { company, may } = useMembership();
  const go = useGo();
  const confirm = useConfirm();
  const unsent = useUnsentCount();

  const leave = useAction(async () => {
    const body = unsent > 0 ? `${t.unsent(unsent)}. ${t.unsentAreLost}` : t.leaveBody;
    if (
      await confirm({ title: t.leaveTitle(company.name), body, action: t.leave, destructive: true })
    )
      await api.call('leaveCompany');
  });

  return (
    <>
      <Heading>{t.company}</Heading>
      <ListCard>
        <ListRow
          icon={Building}
          title={company.name}
          subtitle={`${company.timeZone.replaceAll('_', ' ')} · ${company.currency}`}
          onPress={may('company.manage') ? () => go.to('EditCompany') : undefined}
        />
        {may('company.delete') && (
          <ListRow
            icon={Hourglass}
            title={retention.title}
            subtitle={retention.hint}
            onPress={() => go.to('Retention')}
          />
        )}
        <AuditLogRow />
        {may('keys.manage') && <ApiKeysRow />}
        <ListRow icon={DoorOpen} title={t.leave} onPress={leave.run} />
        {may('company.delete') && (
          <ListRow
            icon={Trash}
            color="error"
            title={t.deleteCompany}
            onPress={() => go.to('DeleteCompany')}
          />
        )}
      </ListCard>
    </>
  );
}
