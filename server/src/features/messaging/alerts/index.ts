import type { Feature } from '../../../feature';
import { listAlerts } from './alert-feed';
import { getAlertChoices, setAlertChoices } from './choose-alerts';
import { markAlertsRead } from './mark-alerts-read';

export const alertsFeature: Feature = {
  useCases: { listAlerts, markAlertsRead, getAlertChoices, setAlertChoices },
};

export { countUnreadAlerts, readingColumnsOf } from './unread-alerts';
export { raiseAlerts, type NewAlert } from './raise-alerts';
export { renderAlertPushes } from './render-alert-pushes';
export { describeIssueStatus } from './render-alert';
export { tellOfOwnChanges } from './tell-of-own-changes';
