import type { Feature } from '../../feature';
import { markAlertsRead } from './mark-alerts-read';

export const alertsFeature: Feature = { useCases: { markAlertsRead } };

export { countUnreadAlerts, readAlertFeed } from './alert-feed';
export { raiseAlerts, type NewAlert } from './raise-alerts';
export { wordAlertPushes } from './word-alert-pushes';
