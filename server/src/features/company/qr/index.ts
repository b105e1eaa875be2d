import type { Feature } from '../../../feature';
import { getCurrentQr, replaceStaticQr } from './show-qr';

export const qrFeature: Feature = { useCases: { getCurrentQr, replaceStaticQr } };

export { checkQr, minutesAccepted, newStaticToken, qrCodeAt, rotatingToken } from './qr-code';
