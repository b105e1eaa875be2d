import { createServer, type Services } from '@attendance/server';
import { ne } from 'drizzle-orm';
import { companies } from '../../server/src/db';
import { ApiCaller } from '../api-caller';
import { AdjustableClock } from '../stand-ins/adjustable-clock';
import { RecordingMailer } from '../stand-ins/recording-mailer';
import { demoCalendar } from './calendar';
import { makePunch } from './make-punch';
import { planPaperwork } from './plan-paperwork';
import { planPunches } from './plan-punches';
import { setUpCompany } from './set-up-company';
import { DEMO_MANAGER, type DemoPerson } from './staff';

/** The company's name until the last step, so that a run that was interrupted is begun again. */
const UNFINISHED = 'Unfinished demo';

/**
 * In a database with no company, lives through the last two months by calling the real API, on a
 * server whose clock we turn.
 */
export async function ensureDemoCompany(services: Services, timeZone: string): Promise<void> {
  if ((await services.db.$count(companies, ne(companies.name, UNFINISHED))) > 0) return;
  console.log('Making the demo company…');

  const calendar = demoCalendar(timeZone, services.clock());
  const clock = new AdjustableClock();
  clock.stop();
  clock.set(calendar.wallClock.startOf(calendar.firstDay));
  const mailer = new RecordingMailer();
  const server = createServer({ ...services, clock: clock.now, mailer });
  const nobody = new ApiCaller(await server.http.listen({ host: '127.0.0.1', port: 0 }));
  const signUp = ({ email, name }: DemoPerson) => nobody.signIn(mailer, email, name);

  try {
    const manager = await signUp(DEMO_MANAGER);
    if ((await manager.call('getMe')).company) await manager.call('deleteCompany');
    await manager.call('createCompany', { body: { name: UNFINISHED, timeZone, currency: 'TRY' } });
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
    await manager.call('updateCompany', { body: { name: 'Galata Mobilya', allowBreaks: true } });
  } finally {
    await server.close();
  }
}
