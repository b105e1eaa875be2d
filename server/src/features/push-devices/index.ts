import type { Feature } from '../../feature';

export const pushDevicesFeature: Feature = {};
