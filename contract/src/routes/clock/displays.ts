import * as z from 'zod';
import { field, idParams } from '../../fields';
import { listOf } from '../../lists';
import { defineRoutes } from '../../route';
import { companySchema } from '../company/profile';

export const MAX_DISPLAYS = 200;

const displayDetails = z.object({ name: field.line(80), zoneId: field.id, kiosk: z.boolean() });

const displaySchema = displayDetails.extend({
  id: field.id,
  revision: field.revision,
  zoneName: z.string(),
  /** Both are null until a device is paired. */
  pairedAt: field.instant.nullable(),
  lastSeenAt: field.instant.nullable(),
});

const pairingCode = z.object({ code: z.string(), expiresAt: field.instant });

const doorSchema = z.object({
  name: z.string(),
  kiosk: z.boolean(),
  company: companySchema.pick({
    id: true,
    name: true,
    currency: true,
    qrMode: true,
    utcOffsets: true,
  }),
  issuedAt: field.instant,
  /** The ordinary code in the minute of `issuedAt`, and in the one after. */
  payloads: z.array(z.string()),
});

const reserveCodesSchema = z.object({
  /** A code is this followed by a token. */
  prefix: z.string(),
  from: field.instant,
  /** One for each minute. */
  tokens: z.array(z.string()),
});

export type Display = z.output<typeof displaySchema>;
export type PairingCode = z.output<typeof pairingCode>;
export type Door = z.output<typeof doorSchema>;
export type ReserveCodes = z.output<typeof reserveCodesSchema>;

export const displaysRoutes = defineRoutes({
  listDisplays: {
    method: 'GET',
    path: '/displays',
    summary: 'The door displays, and when each was last heard from',
    access: 'company.manage',
    light: true,
    reply: listOf(displaySchema),
  },
  addDisplay: {
    method: 'POST',
    path: '/displays',
    summary: 'Add a door display to a zone, with no device yet',
    access: 'company.manage',
    light: true,
    audit: 'display.added',
    once: 'create',
    body: displayDetails.extend({ kiosk: z.boolean().default(false) }),
    reply: z.object({ id: field.id }),
    refusals: ['too_many_displays'],
  },
  updateDisplay: {
    method: 'PATCH',
    path: '/displays/:id',
    summary: 'Rename or move a display, or turn its kiosk on or off',
    access: 'company.manage',
    light: true,
    audit: 'display.changed',
    once: 'change',
    revises: 'the display',
    params: idParams,
    body: displayDetails.partial(),
  },
  revokeDisplay: {
    method: 'DELETE',
    path: '/displays/:id',
    summary: 'Revoke a display, which voids its credential and its reserve codes',
    access: 'company.manage',
    light: true,
    audit: 'display.revoked',
    once: 'change',
    revises: 'the display',
    params: idParams,
  },
  issuePairingCode: {
    method: 'POST',
    path: '/displays/:id/pairing-code',
    summary: 'A one-time code that makes a device this display, in place of any earlier device',
    access: 'company.manage',
    light: true,
    audit: 'pairing_code.renewed',
    params: idParams,
    reply: pairingCode,
  },
  pairDisplay: {
    method: 'POST',
    path: '/door/pair',
    summary: "Trade a pairing code for a display's credential; case, spaces and dashes are ignored",
    access: 'anyone',
    audit: { none: 'Its pairing code was recorded, with the manager who asked for it' },
    body: z.object({
      code: field.text(40),
      /** The session of whoever was signed in on the device, which ends with the pairing. */
      sessionToken: field.text(100).optional(),
    }),
    reply: z.object({ token: z.string() }),
    refusals: ['pairing_code_invalid'],
  },
  checkInDisplay: {
    method: 'POST',
    path: '/door/check-in',
    summary: 'Report that the display is in contact, and get what it shows',
    access: 'display',
    light: true,
    audit: { none: 'It only notes that the display is in contact' },
    /** The `issuedAt` of the last reply that reached it. */
    body: z.object({ received: field.instant.optional() }),
    reply: doorSchema,
  },
  getReserveCodes: {
    method: 'GET',
    path: '/door/reserve-codes',
    summary: "The display's own codes for the next 12 hours, to show while it is out of contact",
    access: 'display',
    light: true,
    reply: reserveCodesSchema,
  },
});
