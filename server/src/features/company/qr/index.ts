import type { Feature } from '../../../feature';
import { getCurrentQr, replaceStaticQr } from './show-qr';

export const qrFeature: Feature = { useCases: { getCurrentQr, replaceStaticQr } };

export { assertValidQr, minutesAccepted, newStaticToken, qrCodeAt, rotatingToken } from './qr-code';
