import { addDays, addMonths, HOUR, monthOf, weekOf } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { createServer, type Services } from '@attendance/server';
import { ApiCaller } from '../api-caller';
import { AdjustableClock } from '../stand-ins/adjustable-clock';
import { RecordingMailer } from '../stand-ins/recording-mailer';
import { planPunches, type PlannedPunch } from './plan-punches';
import { DEMO_EMPLOYEE, DEMO_MANAGER, DEMO_STAFF, DEMO_ZONES, type DemoPerson } from './staff';

/** Lives through the last two months by calling the real API, on a server whose clock we turn. */
export async function createDemoCompany(services: Services): Promise<void> {
  const clock = new AdjustableClock();
  const mailer = new RecordingMailer();
  const server = createServer({ ...services, clock: clock.now, mailer });
  const nobody = new ApiCaller(await server.http.listen({ host: '127.0.0.1', port: 0 }));
  const signUp = ({ email, name }: DemoPerson) => nobody.signIn(mailer, email, name);

  // This machine's zone, so that the demo is at work when its developer is.
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const wallClock = wallClockOf(timeZone);
  const now = clock.now();
  const today = wallClock.dateAt(now);
  const range = { from: `${addMonths(monthOf(today), -2)}-01`, to: today };
  const holiday = weekOf(addDays(today, -21), 1).from;

  clock.set(wallClock.startOf(range.from));
  const manager = await signUp(DEMO_MANAGER);
  await manager.call('createCompany', {
    body: { name: 'Galata Mobilya', timeZone, currency: 'TRY' },
  });
  await manager.call('updateCompany', { body: { allowBreaks: true } });
  for (const body of DEMO_ZONES) await manager.call('createZone', { body });
  await manager.call('setSchedule', {
    body: { days: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start: '09:00', end: '17:00' })) },
  });
  await manager.call('addHoliday', { body: { date: holiday, name: "Founders' Day" } });

  const phones = new Map<DemoPerson, ApiCaller>();
  for (const person of DEMO_STAFF) {
    const phone = await signUp(person);
    await phone.call('joinCompany', { body: await manager.call('getInvite') });
    const { membership } = await phone.call('updateMe', { body: { locationConsent: true } });
    await manager.call('setRate', { params: { id: membership?.id ?? '' }, body: person });
    phones.set(person, phone);
  }

  for (const planned of planPunches(wallClock, range, holiday).filter(({ at }) => at < now)) {
    clock.set(planned.at);
    await punch(phones.get(planned.person) ?? nobody, manager, planned, clock.iso());
  }

  clock.set(now - 2 * HOUR);
  await manager.call('publishAnnouncement', {
    body: {
      title: 'Stocktake on Saturday',
      body: 'We count the depot from 09:00 to 13:00. Tell me if you can come: it is paid at the weekend rate.',
    },
  });
  await phones.get(DEMO_EMPLOYEE)?.call('reportIssue', {
    body: {
      title: 'The light at the depot gate is out',
      body: 'It is hard to scan the code after dark.',
    },
  });
  await server.close();
}

async function punch(
  phone: ApiCaller,
  manager: ApiCaller,
  { person, how }: PlannedPunch,
  at: string,
): Promise<unknown> {
  const { lat, lng } = DEMO_ZONES[DEMO_STAFF.indexOf(person) < 3 ? 0 : 1];
  const fix = { lat, lng, accuracy: 15 };
  const qrPayload = how.endsWith('qr') ? (await manager.call('getCurrentQr')).payload : '';
  switch (how) {
    case 'start by location':
      return phone.call('startShift', { body: { at, method: 'location', ...fix } });
    case 'start by qr':
      return phone.call('startShift', { body: { at, method: 'qr', qrPayload, ...fix } });
    case 'end by qr':
      return phone.call('endShift', { body: { at, qrPayload, insideZone: true } });
    case 'walk out':
      return phone.call('exitZone', { body: { at } });
  }
}
