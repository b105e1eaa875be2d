import type { Input } from '@attendance/contract';
import type { LocalDate } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { createServer, type Services } from '@attendance/server';
import { ApiCaller } from './api-caller';
import { AdjustableClock } from './stand-ins/adjustable-clock';
import { RecordingMailer } from './stand-ins/recording-mailer';

/** A company's name until the last step, so that a run that was interrupted is begun again. */
export const UNFINISHED = 'Unfinished demo';

interface Account {
  name: string;
  email: string;
}

interface FirstDay {
  manager: ApiCaller;
  signUp: (person: Account) => Promise<ApiCaller>;
  clock: AdjustableClock;
}

/** Makes a company and its past by calling the real API, on a server whose clock `live` turns. */
export async function foundCompany(
  services: Services,
  founder: Account,
  company: Input<'createCompany'>['body'],
  firstDay: LocalDate,
  live: (day: FirstDay) => Promise<void>,
): Promise<void> {
  const clock = new AdjustableClock();
  clock.stop();
  clock.set(wallClockOf(company.timeZone).startOf(firstDay));
  const mailer = new RecordingMailer();
  const server = createServer({ ...services, clock: clock.now, mailer });
  const nobody = new ApiCaller(await server.http.listen({ host: '127.0.0.1', port: 0 }));
  const signUp = ({ email, name }: Account) => nobody.signIn(mailer, email, name);

  try {
    const manager = await signUp(founder);
    if ((await manager.call('getMe')).company) await manager.call('deleteCompany');
    await manager.call('createCompany', { body: { ...company, name: UNFINISHED } });
    await live({ manager, signUp, clock });
    await manager.call('updateCompany', { body: { name: company.name } });
  } finally {
    await server.close();
  }
}
