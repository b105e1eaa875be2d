import type { Feature } from '../../feature';

export const messagesFeature: Feature = {};
