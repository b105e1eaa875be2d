import { routes } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { FormScreen, useDevice, useForm, useWrite } from '#runtime';
import { CompanyFields } from '../profile';
import { strings } from './strings';

export default function CreateCompanyScreen(): ReactNode {
  const t = useStrings(strings);
  const write = useWrite();
  const { timeZone, currency } = useDevice().locale();
  const form = useForm({
    schema: routes.createCompany.body,
    defaults: { name: '', timeZone: timeZone ?? '', currency: currency ?? '' },
    save: (body) => write('createCompany', { body }),
  });

  return (
    <FormScreen title={t.create} width="narrow" form={form} submitLabel={t.create}>
      <CompanyFields field={form.field} />
    </FormScreen>
  );
}
