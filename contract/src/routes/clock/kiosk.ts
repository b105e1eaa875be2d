import * as z from 'zod';
import { because, field, idParams } from '../../fields';
import { listOf, peoplePageQuery } from '../../lists';
import { defineRoutes } from '../../route';
import { jobBlockSchema, jobChoicesSchema } from '../terms/jobs';
import { ACTUAL_END_REFUSALS, actualEndSchema, answered, punchSchema } from './punches';
import { looseEndSchema, shiftSchema } from './shifts';

export const PIN_LENGTH = 4;
export const MAX_PINS_AT_ONCE = 10_000;
export const PIN_GROUPS = ['missing', 'everyone'] as const;

const pin = z
  .string()
  .trim()
  .refine(
    (value) => value.length === PIN_LENGTH && /^\d+$/.test(value),
    because('not_a_pin', `A PIN has ${PIN_LENGTH} digits`),
  );

const kioskPunch = punchSchema.required({ id: true }).extend({
  memberId: field.id,
  kind: z.enum(['start', 'end', 'break', 'switch']),
  /** For a switch to another job, or a start. A start that leaves it out gets the rota's. */
  jobId: field.id.nullish(),
});

const kioskPerson = z.object({
  id: field.id,
  displayName: z.string(),
  /** Only where people share a name: the end of the payroll id or, failing that, their number among them. */
  hint: z.string().optional(),
  /** Given when the hint is such a number. */
  joinedAt: field.instant.optional(),
  /** Left out for someone with none. */
  jobs: jobChoicesSchema.optional(),
  /** For someone with jobs to choose among: their blocks around now, if the rota names a job. */
  rota: z.array(jobBlockSchema).optional(),
});

export type KioskPunch = z.output<typeof kioskPunch>;
export type KioskPerson = z.output<typeof kioskPerson>;

export const kioskRoutes = defineRoutes({
  listPins: {
    method: 'GET',
    path: '/pins',
    summary: 'The active members, and whether each has a kiosk PIN',
    access: 'members.manage',
    query: z.object({
      memberId: field.id.optional(),
      limit: peoplePageQuery.limit,
      show: z.enum(PIN_GROUPS).optional().describe('`missing` is those with no PIN'),
    }),
    reply: listOf(z.object({ memberId: field.id, hasPin: z.boolean() })).extend({
      /** Only with `limit`: the size of each group, whichever is shown. */
      counts: z.object({ missing: z.int(), everyone: z.int() }).optional(),
    }),
  },
  drawPins: {
    method: 'POST',
    path: '/pins',
    summary: 'Give each of these members a new random PIN, which only this reply shows',
    access: 'members.manage',
    audit: 'pin.set',
    slow: true,
    body: z.object({ memberIds: z.array(field.id).min(1).max(MAX_PINS_AT_ONCE) }),
    reply: listOf(kioskPerson.extend({ pin: z.string() })),
  },
  setPin: {
    method: 'PUT',
    path: '/members/:id/pin',
    summary: "Set or reset a member's kiosk PIN, which also forgets their wrong tries",
    access: 'members.manage',
    light: true,
    audit: 'pin.set',
    once: 'change',
    params: idParams,
    body: z.object({ pin }),
  },
  removePin: {
    method: 'DELETE',
    path: '/members/:id/pin',
    summary: 'Take a member off the kiosks',
    access: 'members.manage',
    light: true,
    audit: 'pin.removed',
    params: idParams,
  },
  listKioskPeople: {
    method: 'GET',
    path: '/kiosk/people',
    summary: 'The active members who have a PIN',
    access: 'display',
    reply: listOf(kioskPerson).extend({ allowBreaks: z.boolean().default(false) }),
    refusals: ['kiosk_off'],
  },
  punchAtKiosk: {
    method: 'POST',
    path: '/kiosk/punches',
    summary:
      "Start or end a member's shift, begin their break or change their job now, with their PIN",
    access: 'display',
    light: true,
    audit: { none: "The punch and its shift's history are the record" },
    body: kioskPunch.omit({ at: true, sentAt: true }).extend({
      pin,
      answered,
      endsMealEarly: z
        .boolean()
        .optional()
        .describe(
          'False refuses a start that would make a break too short for a meal that is owed. Retry-After then says how long is left',
        ),
    }),
    reply: shiftSchema.pick({ startAt: true, endAt: true }).extend({
      /** After a start, the latest earlier shift whose end nobody has given yet. */
      forgotten: looseEndSchema.optional(),
    }),
    refusals: [
      'kiosk_off',
      'pin_wrong',
      'sent_for_approval',
      'direction_unclear',
      'meal_too_short',
      'already_on_shift',
      'not_on_shift',
      'overlap',
      'period_locked',
    ],
  },
  giveActualEndAtKiosk: {
    method: 'POST',
    path: '/kiosk/actual-end',
    summary: 'Say, with their PIN, when a shift that was ended for a member really ended',
    access: 'display',
    light: true,
    audit: { none: "The request and the shift's history are the record" },
    body: actualEndSchema.extend({ memberId: field.id, pin }),
    refusals: ['kiosk_off', 'pin_wrong', ...ACTUAL_END_REFUSALS],
  },
  handInKioskPunch: {
    method: 'POST',
    path: '/kiosk/saved-punches',
    summary:
      'Make a request of a punch that was saved with no PIN, unless its id has counted already',
    access: 'display',
    light: true,
    audit: { none: "The punch and its shift's history are the record" },
    body: kioskPunch,
    refusals: ['kiosk_off'],
  },
});
