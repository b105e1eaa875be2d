import * as z from 'zod';
import { defineRoutes } from '../../route';
import { QR_MODES } from './profile';

const qrCodeSchema = z.object({
  payload: z.string(),
  mode: z.enum(QR_MODES),
  /** Until the server's next minute; null for a static code. */
  refreshInMs: z.int().nullable(),
});

export type QrCode = z.output<typeof qrCodeSchema>;

export const qrRoutes = defineRoutes({
  getCurrentQr: {
    method: 'GET',
    path: '/qr/current',
    summary: 'The code to show at the door now',
    access: 'company.manage',
    light: true,
    reply: qrCodeSchema,
  },
  replaceStaticQr: {
    method: 'POST',
    path: '/qr/static',
    summary: 'Replace the static code, which voids every printed copy',
    access: 'company.manage',
    light: true,
    audit: 'qr_code.renewed',
    once: 'change',
    reply: qrCodeSchema,
  },
});
