import type { MemberDetails } from '../../members';

export const inAnyCase = (name: string): string => name.replace(/[İIı]/g, 'i').toLowerCase();

/** Opening a CSV file in a spreadsheet and saving it again turns "007" into "7". */
export const barePayrollId = (id: string): string => inAnyCase(id).replace(/^0+/, '');

export function isSamePayrollId(one: string, other: string): boolean {
  return barePayrollId(one) === barePayrollId(other);
}

export function addressesOf({ email, accountEmail }: MemberDetails): string[] {
  return [email, accountEmail].filter((address) => address !== null);
}
