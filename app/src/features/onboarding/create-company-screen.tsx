import { routes } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { FormProblem, useClient, useDevice, useForm } from '../../runtime';
import { Button, Screen } from '../../ui';
import { CompanyFields } from '../company-fields';
import { strings } from './strings';

export default function CreateCompanyScreen(): ReactNode {
  const t = useStrings(strings);
  const { api } = useClient();
  const { timeZone, currency } = useDevice().locale();
  const form = useForm({
    schema: routes.createCompany.body,
    defaults: { name: '', timeZone: timeZone ?? '', currency: currency ?? '' },
    save: (body) => api.call('createCompany', { body }),
  });

  return (
    <Screen
      title={t.create}
      width="narrow"
      footer={<Button label={t.create} busy={form.saving} onPress={form.submit} />}
    >
      <CompanyFields field={form.field} />
      <FormProblem form={form} />
    </Screen>
  );
}
