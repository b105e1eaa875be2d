import { foldText } from '@attendance/domain/typed';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useAction, useClient, useGo, useMembership } from '#runtime';
import { Button, Card, ListCard, ListRow, Notice, Screen, TextField, useToast } from '#ui';
import { strings } from './strings';

export default function DeleteCompanyScreen(): ReactNode {
  const t = useStrings(strings);
  const { api } = useClient();
  const { name } = useMembership().company;
  const go = useGo();
  const toast = useToast();
  const [typedName, setTypedName] = useState('');
  const deletion = useAction(async () => {
    await api.call('deleteCompany');
    toast(t.companyDeleted(name));
  });

  return (
    <Screen
      title={t.deleteCompany}
      width="narrow"
      footer={
        <Button
          label={t.closeAndDelete}
          look="danger"
          disabled={foldText(typedName) !== foldText(name)}
          busy={deletion.busy}
          onPress={deletion.run}
        />
      }
    >
      <Notice tone="error" title={t.companyLoss} body={t.companyLossBody} />
      <ListCard>
        <ListRow
          icon={ChartColumn}
          title={t.exportFirst}
          subtitle={t.exportFirstHint}
          onPress={() => go.to('Reports')}
        />
      </ListCard>
      <Card>
        <TextField
          label={t.typeName(name)}
          autoCorrect={false}
          value={typedName}
          onChange={setTypedName}
        />
      </Card>
    </Screen>
  );
}
