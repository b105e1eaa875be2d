import type { Feature } from '../../../feature';
import { addAdjustment, removeAdjustment } from './change-adjustments';
import { listAdjustments } from './list-adjustments';
import { removeMealWaiver, waiveMeal } from './waive-meal';

export const adjustmentsFeature: Feature = {
  useCases: { listAdjustments, addAdjustment, removeAdjustment, waiveMeal, removeMealWaiver },
};
