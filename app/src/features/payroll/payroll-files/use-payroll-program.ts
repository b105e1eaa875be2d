import { useStrings } from '#i18n';
import { useMembership, useQuery } from '#runtime';
import { strings } from './strings';

/** The name of the program that the company's file is for, if it is for one. */
export function usePayrollProgram(): string | null {
  const t = useStrings(strings);
  const enabled = useMembership().may('payroll.read');
  const layout = useQuery('getPayrollSettings', undefined, { enabled }).data?.layout;
  return layout && layout !== 'summary' && layout !== 'puantaj' ? t.layouts[layout] : null;
}
