import type { PushWording } from '../push-outbox';
import { isForManagers } from './audiences';
import { readAlerts } from './read-alerts';
import { wordAlert, wordAlertGroup } from './word-alert';

export const wordAlertPushes: PushWording = async (db, { companyIds, ids }) => {
  const alerts = await readAlerts(db, companyIds, ids);

  return ({ subjectIds, subjectCount, audience }, language) => {
    const [alert, ...others] = alerts.filter(({ id }) => subjectIds.includes(id));
    if (!alert) return undefined;
    const { kind, shiftId } = alert;
    if (subjectCount > 1 && isForManagers(kind)) {
      const { path, ...words } = wordAlertGroup(kind, [alert, ...others], subjectCount, language);
      return { ...words, data: { path } };
    }
    const { path, ...words } = wordAlert(alert, language, audience === 'member');
    return { ...words, data: { path, ...(shiftId && { shiftId }) } };
  };
};
