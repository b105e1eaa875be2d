import type { Services } from '@attendance/server';
import { ne } from 'drizzle-orm';
import { companies } from '../../server/src/db';
import { foundCompany, UNFINISHED } from '../found-company';
import { demoCalendar } from './calendar';
import { draftNextWeek } from './draft-next-week';
import { makePunch } from './make-punch';
import { planPaperwork } from './plan-paperwork';
import { planPunches } from './plan-punches';
import { setUpCompany } from './set-up-company';
import { DEMO_MANAGER } from './staff';

/**
 * In a database with no company, lives through the last two months by calling the real API, on a
 * server whose clock we turn.
 */
export async function ensureDemoCompany(services: Services, timeZone: string): Promise<void> {
  if ((await services.db.$count(companies, ne(companies.name, UNFINISHED))) > 0) return;
  console.log('Making the demo company…');

  const calendar = demoCalendar(timeZone, services.clock());
  const company = { name: 'Galata Mobilya', timeZone, currency: 'TRY' };
  await foundCompany(
    services,
    DEMO_MANAGER,
    company,
    calendar.firstDay,
    async ({ manager, signUp, clock }) => {
      const cast = await setUpCompany(manager, signUp, calendar);

      const punches = planPunches(calendar).map((punch) => ({
        at: punch.at,
        happen: () => makePunch(cast, punch),
      }));
      for (const event of [...punches, ...planPaperwork(cast, calendar)].sort(
        (a, b) => a.at - b.at,
      )) {
        clock.set(event.at);
        await event.happen();
      }
      await manager.call('updateCompany', { body: { allowBreaks: true } });
      await draftNextWeek(cast, calendar);
    },
  );
}
