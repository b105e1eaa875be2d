import { routes } from '@attendance/contract';
import type { ReactNode } from 'react';
import { commonStrings, useStrings } from '#i18n';
import { FormScreen, useForm, useGo, useMembership, useWrite } from '#runtime';
import { CompanyFields } from '../../company/profile';
import { strings } from './strings';

export default function EditCompanyScreen(): ReactNode {
  const t = { ...useStrings(commonStrings), ...useStrings(strings) };
  const write = useWrite();
  const { name, timeZone, currency, ...company } = useMembership().company;
  const go = useGo();
  const form = useForm({
    schema: routes.createCompany.body,
    defaults: { name, timeZone, currency },
    record: { revision: company.revision, lines: [name, timeZone, currency] },
    save: (body, revision) => write('updateCompany', { body, revision }).then(go.back),
  });

  return (
    <FormScreen title={t.company} width="narrow" form={form} submitLabel={t.save}>
      <CompanyFields field={form.field} />
    </FormScreen>
  );
}
