import type { Feature } from '../../../feature';
import { listAlerts } from './alert-feed';
import { markAlertsRead } from './mark-alerts-read';

export const alertsFeature: Feature = { useCases: { listAlerts, markAlertsRead } };

export { countUnreadAlerts } from './alert-feed';
export { raiseAlerts, type NewAlert } from './raise-alerts';
export { renderAlertPushes } from './render-alert-pushes';
