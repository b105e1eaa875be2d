import type { Me } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useAction, useWrite } from '#runtime';
import { Button, Card, Heading, Text, useToast } from '#ui';
import { DownloadRow } from '../../people/account';
import { strings } from './strings';

export function DeletedCompanyCard({
  company,
}: {
  company: Me['deletedCompanies'][number];
}): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const write = useWrite();
  const toast = useToast();
  const restore = useAction(async () => {
    await write('restoreCompany', { query: { companyId: company.id } });
    toast(t.restored(company.name));
  });

  return (
    <Card>
      <Heading>{t.deleted(company.name)}</Heading>
      <Text>{`${t.erasedOn(format.date(company.erasedOn))} ${company.mayRestore ? t.restoreHint : t.askToRestore}`}</Text>
      {company.mayRestore && (
        <Button label={t.restore} compact busy={restore.busy} onPress={restore.run} />
      )}
      <DownloadRow />
    </Card>
  );
}
