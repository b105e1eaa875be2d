import { rangeOf, type FieldError, type PayrollPreview, type Period } from '@attendance/contract';
import { FORMATS_OF_LAYOUT, type PayrollLayout } from '@attendance/domain/payroll';
import { wallClockOf } from '@attendance/domain/time-zones';
import { readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import type { Services } from '../../../services';
import { loadLeaveTypes } from '../../terms/leave-types';
import { lockOfPeriod } from '../figures';
import type { Layout, PayrollContext } from './layout';
import { adp } from './layouts/adp';
import { datev } from './layouts/datev';
import { gusto } from './layouts/gusto';
import { puantaj } from './layouts/puantaj';
import { summary } from './layouts/summary';
import { readPayrollSettings } from './payroll-settings';
import { tabulate } from './tabulate';

const LAYOUTS: Record<PayrollLayout, Layout> = { summary, gusto, adp, datev, puantaj };

export const previewPayrollFile: UseCase<'previewPayrollFile'> = async (
  services,
  { caller, query },
) => {
  const context = await contextOf(services, caller.companyId, query);
  return {
    ...(await tabulate(services.db, LAYOUTS[query.layout], context)),
    locked: !context.isDraft,
  };
};

export const getPayrollFile: UseCase<'getPayrollFile'> = async (services, { caller, query }) => {
  const context = await contextOf(services, caller.companyId, query);
  const { isDraft } = context;
  if (isDraft && !query.draft)
    throw new Refusal('period_open', {
      detail: `Lock the days through ${context.range.to}, or ask for a draft.`,
    });

  const layout = LAYOUTS[query.layout];
  const table = await tabulate(services.db, layout, context);
  const errors = errorsOf(table);
  if (errors.length > 0)
    throw new Refusal('payroll_setup', {
      errors,
      detail: errors.map(({ message }) => message).join('; '),
    });

  const file = await layout.render(
    table,
    context,
    query.format ?? FORMATS_OF_LAYOUT[query.layout][0],
  );
  return { ...file, name: isDraft ? `draft-${file.name}` : file.name };
};

async function contextOf(
  { db, clock }: Services,
  companyId: string,
  query: Period & { layout: PayrollLayout },
): Promise<PayrollContext> {
  const company = await readCompany(db, companyId);
  const range = rangeOf(query);
  const lock = await lockOfPeriod(db, company, range);
  return {
    company: { ...company, name: lock?.companyName ?? company.name },
    range,
    isDraft: range.to > (company.lockedThrough ?? ''),
    today: wallClockOf(company.timeZone).dateAt(clock()),
    layout: query.layout,
    settings: await readPayrollSettings(db, companyId),
    leaveTypes: new Map((await loadLeaveTypes(db, companyId)).map((type) => [type.code, type])),
  };
}

const FIELD_NAMES = {
  companyCode: 'The company code',
  consultantNo: 'The consultant number',
  clientNo: 'The client number',
  codes: 'The code',
  payrollId: 'The payroll id',
  rate: 'The wage',
};

function errorsOf({ gaps, people }: Pick<PayrollPreview, 'gaps' | 'people'>): FieldError[] {
  const names = new Map(people.map(({ memberId, employee }) => [memberId, employee]));
  return gaps.map(({ field, reason, code, memberId }) => {
    const subject = memberId ? names.get(memberId) : code;
    const fault = reason === 'missing' ? 'is missing' : 'does not fit this layout';
    return {
      field: code ? `${field}.${code}` : field,
      reason,
      subject,
      message: [FIELD_NAMES[field], subject && `for ${subject}`, fault].filter(Boolean).join(' '),
    };
  });
}
