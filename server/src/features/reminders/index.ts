import type { Feature } from '../../feature';

export const remindersFeature: Feature = {};
