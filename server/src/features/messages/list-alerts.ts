import type { UseCase } from '../../feature';
import { ROWS_FOR_A_PAGE, toPage } from '../../lib/page';
import { readAlertFeed } from '../alerts';
import { closeOverdueShifts } from '../shifts';

/** It lives here because shifts raise alerts, so `alerts` cannot call on shifts in turn. */
export const listAlerts: UseCase<'listAlerts'> = async (services, { caller, query }) => {
  const { companyId, role } = caller;
  await closeOverdueShifts(services, role === 'manager' ? { companyId } : caller);
  return toPage(await readAlertFeed(services.db, caller, { ...query, limit: ROWS_FOR_A_PAGE }));
};
