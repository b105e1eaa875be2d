import type { PushRenderer } from '../pushes';
import { isForManagers } from './audiences';
import { readAlerts } from './read-alerts';
import { renderAlert, renderAlertGroup } from './render-alert';

export const renderAlertPushes: PushRenderer = async (db, { companyIds, ids }) => {
  const alerts = await readAlerts(db, companyIds, ids);

  return ({ subjectIds, subjectCount, audience }, language) => {
    const [alert, ...others] = alerts.filter(({ id }) => subjectIds.includes(id));
    if (!alert) return undefined;
    const { kind, shiftId } = alert;
    if (subjectCount > 1 && isForManagers(kind)) {
      const { path, ...message } = renderAlertGroup(
        kind,
        [alert, ...others],
        subjectCount,
        language,
      );
      return { ...message, data: { path } };
    }
    const { path, ...message } = renderAlert(alert, language, audience === 'member');
    return { ...message, data: { path, ...(shiftId && { shiftId }) } };
  };
};
