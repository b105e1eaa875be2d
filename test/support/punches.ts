import { randomUUID } from 'node:crypto';
import { HOUR, toIso } from '@attendance/domain/calendar';
import type { ApiCaller } from '../../dev/api-caller';
import type { TestServer } from './test-server';
import { metresFromDepo, type Workplace } from './workplace';

type Clocked = Pick<TestServer, 'clock'>;

/** The input of a punch made now. */
export function punch<Fields>(server: Clocked, fields = {} as Fields) {
  return { body: { id: randomUUID(), at: server.clock.iso(), ...fields } };
}

export function locationStart(server: Clocked, fields = {}) {
  return punch(server, { method: 'location' as const, ...metresFromDepo(20), ...fields });
}

/** Says that the shift of an hour ago ran on until now. */
export function actualEnd({ clock }: Clocked, fields = {}) {
  return {
    body: { id: randomUUID(), during: toIso(clock.now() - HOUR), endAt: clock.iso(), ...fields },
  };
}

/** Moves the clock through a whole shift: a start by location, and an end by QR. */
export async function workShift(
  server: Clocked,
  workplace: Workplace,
  startAt: string,
  endAt: string,
  person: ApiCaller = workplace.employee,
) {
  server.clock.set(startAt);
  await person.call('startShift', locationStart(server));
  server.clock.set(endAt);
  return person.call('endShift', punch(server, { qrPayload: await workplace.currentQr() }));
}
