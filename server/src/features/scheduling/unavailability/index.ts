import type { Feature } from '../../../feature';
import { addUnavailability, removeUnavailability } from './change-unavailability';
import { listUnavailability } from './list-unavailability';

export const unavailabilityFeature: Feature = {
  useCases: { listUnavailability, addUnavailability, removeUnavailability },
};

export { loadUnavailability } from './list-unavailability';
