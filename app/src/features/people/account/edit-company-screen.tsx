import { routes } from '@attendance/contract';
import type { ReactNode } from 'react';
import { commonStrings, useStrings } from '#i18n';
import { FormScreen, useClient, useForm, useGo, useMembership } from '#runtime';
import { CompanyFields } from '../../company/profile';
import { strings } from './strings';

export default function EditCompanyScreen(): ReactNode {
  const t = { ...useStrings(commonStrings), ...useStrings(strings) };
  const { api } = useClient();
  const { name, timeZone, currency } = useMembership().company;
  const go = useGo();
  const form = useForm({
    schema: routes.createCompany.body,
    defaults: { name, timeZone, currency },
    save: (body) => api.call('updateCompany', { body }).then(go.back),
  });

  return (
    <FormScreen title={t.company} width="narrow" form={form} submitLabel={t.save}>
      <CompanyFields field={form.field} />
    </FormScreen>
  );
}
