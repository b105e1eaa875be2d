import type { Feature } from '../../feature';
import { getCurrentQr, replaceStaticQr } from './show-qr';

export const qrFeature: Feature = { useCases: { getCurrentQr, replaceStaticQr } };

export { assertValidQr, newStaticToken } from './qr-code';
