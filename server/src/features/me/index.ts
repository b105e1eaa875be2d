import type { Feature } from '../../feature';
import { getMe } from './get-me';
import { updateMe } from './update-me';

export const meFeature: Feature = { useCases: { getMe, updateMe } };
