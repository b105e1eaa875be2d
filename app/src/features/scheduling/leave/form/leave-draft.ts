import {
  because,
  field,
  leaveMinutesSchema,
  reasonSchema,
  type CompanyLeaveType,
  type Input,
  type Reply,
} from '@attendance/contract';
import type { LocalDate } from '@attendance/domain/calendar';
import * as z from 'zod';
import { typed, type useClient } from '#runtime';

export const LENGTHS = ['whole', 'half', 'hours'] as const;

export interface TypedLeave {
  typeId: string;
  /** Empty until a day is picked. */
  from: string;
  to: string;
  length: (typeof LENGTHS)[number];
  hours: string;
  /** For days with no rota. Null takes what the server proposes. */
  workingDates: LocalDate[] | null;
  usualHours: string | null;
  note: string;
}

export const NO_LEAVE: TypedLeave = {
  typeId: '',
  from: '',
  to: '',
  length: 'whole',
  hours: '',
  workingDates: null,
  usualHours: null,
  note: '',
};

/** Leave that is earned comes first, and leave that would cut pay never by default. */
export function likeliestTypeOf(types: readonly CompanyLeaveType[]): string {
  const usual = types.filter(({ kind, pay }) => kind === 'leave' && pay !== 'unpaid');
  return (
    (usual.find(({ accrual }) => accrual?.kind === 'yearly') ?? usual[0] ?? types[0])?.id ?? ''
  );
}

const minutes = typed.minutes
  .refine(
    (value) => leaveMinutesSchema.safeParse(value).success,
    because('hours_of_a_day', 'Up to 24 hours'),
  )
  .nullable();

export const leaveDraftSchema = z.preprocess(
  (values: TypedLeave) => ({
    ...values,
    hours: values.length === 'hours' ? values.hours : null,
    note: values.note.trim() || undefined,
  }),
  z.object({
    typeId: z.string(),
    from: field.date,
    to: field.date,
    length: z.enum(LENGTHS),
    hours: minutes,
    workingDates: z.array(z.string()).nullable(),
    usualHours: minutes,
    note: reasonSchema.optional(),
  }),
);

export type LeaveDraft = z.output<typeof leaveDraftSchema>;

export interface CountedLeave {
  /** What to send. */
  body: Input<'createLeave'>['body'];
  count: Reply<'previewLeave'>;
}

/** Half a day, and a day with no rota, have minutes only once the server has said what the days hold. */
export async function countDraft(
  api: ReturnType<typeof useClient>['api'],
  draft: LeaveDraft & { memberId?: string },
): Promise<CountedLeave> {
  const { typeId, memberId, from, to } = draft;
  const whole = { typeId, memberId, from, to };
  const plain = await api.call('previewLeave', { body: whole });
  const proposal = plain.unwritten?.proposal;
  const assumed = proposal && {
    dates: draft.workingDates ?? proposal.dates,
    minutes: draft.usualHours ?? proposal.minutes,
  };
  // Minutes count in full on a day off, so half of one must be sent with none.
  const dayMinutes =
    plain.dates.find(({ dueMinutes }) => dueMinutes > 0)?.dueMinutes ??
    (assumed?.dates.length ? assumed.minutes : 0);
  const body = {
    ...whole,
    assumed,
    minutes: (draft.length === 'half' ? Math.round(dayMinutes / 2) : draft.hours) || undefined,
  };
  return {
    body,
    count: body.minutes || assumed ? await api.call('previewLeave', { body }) : plain,
  };
}
