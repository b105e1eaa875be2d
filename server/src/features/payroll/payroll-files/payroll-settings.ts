import { MAX_PAYROLL_CODES, type PayrollSettings } from '@attendance/contract';
import { presetOfPolicy } from '@attendance/domain/pay';
import { PRESET_LAYOUTS } from '@attendance/domain/payroll';
import { lockCompany, matching, payrollSettings, type Queryable } from '#db';
import type { UseCase } from '../../../feature';
import { invalidInput } from '../../../refusal';
import { nextRevision, watchThrough, writeOnce } from '../../identity/writes';
import { loadPayPolicies } from '../../terms/pay-rules';

export type StoredSettings = typeof payrollSettings.$inferSelect;

const UNSET = {
  layout: null,
  companyCode: null,
  consultantNo: null,
  clientNo: null,
  codes: {},
  revision: 1,
};

export const getPayrollSettings: UseCase<'getPayrollSettings'> = ({ db }, { caller }) =>
  presentSettings(db, caller.companyId);

export const setPayrollSettings: UseCase<'setPayrollSettings'> = async (services, request) => {
  const { companyId } = request.caller;
  await writeOnce(services, request, async (tx) => {
    await lockCompany(tx, companyId);
    const stored = await readPayrollSettings(tx, companyId);
    const revision = nextRevision(stored, request);
    const codes = Object.entries({ ...stored.codes, ...request.body.codes }).filter(
      (entry): entry is [string, string] => entry[1] !== null,
    );
    if (codes.length > MAX_PAYROLL_CODES)
      throw invalidInput({
        field: 'codes',
        message: `A company has at most ${MAX_PAYROLL_CODES} codes`,
      });

    await watchThrough(tx, 'payroll_settings', ['companyId'], async () => {
      const row = await readPayrollSettings(tx, companyId);
      return [
        {
          ...row,
          codes:
            Object.entries(row.codes)
              .map((pair) => pair.join(' = '))
              .join(', ') || null,
        },
      ];
    });
    const row = { ...stored, ...request.body, codes: Object.fromEntries(codes), revision };
    await tx.insert(payrollSettings).values(row).onDuplicateKeyUpdate({ set: row });
  });
  return presentSettings(services.db, companyId);
};

export async function readPayrollSettings(
  db: Queryable,
  companyId: string,
): Promise<StoredSettings> {
  const [stored] = await db
    .select()
    .from(payrollSettings)
    .where(matching(payrollSettings, { companyId }));
  return stored ?? { ...UNSET, companyId };
}

async function presentSettings(db: Queryable, companyId: string): Promise<PayrollSettings> {
  const [latest] = await loadPayPolicies(db, companyId);
  const preset = latest && presetOfPolicy(latest);
  return {
    ...(await readPayrollSettings(db, companyId)),
    proposedLayout: (preset && PRESET_LAYOUTS[preset]) ?? null,
  };
}
