import type { Feature } from '../../feature';

export const alertsFeature: Feature = {};

export { raiseAlerts, type NewAlert } from './raise-alerts';
