import type { Feature } from '../../../feature';
import { getRotaForecast } from './get-rota-forecast';
import { previewPublishing } from './preview-publishing';

export const forecastFeature: Feature = { useCases: { getRotaForecast, previewPublishing } };

export { priceDays, type DaysPrice } from './price-days';
