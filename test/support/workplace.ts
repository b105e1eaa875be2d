import { randomUUID } from 'node:crypto';
import type { ApiCaller } from '../../dev/api-caller';
import type { TestServer } from './test-server';

export const DEPO = { name: 'Depo', lat: 41.0082, lng: 28.9784, radiusM: 100 };

const METRES_PER_DEGREE = 111_195;

export function metresFromDepo(metres: number, accuracy = 10) {
  return { lat: DEPO.lat + metres / METRES_PER_DEGREE, lng: DEPO.lng, accuracy };
}

type Host = Pick<TestServer, 'nobody' | 'mailbox'>;

export async function signUp(
  server: Host,
  displayName: string,
  email = `${randomUUID()}@example.com`,
) {
  return Object.assign(await server.nobody.signIn(server.mailbox, email, displayName), {
    email,
    displayName,
  });
}

async function asConsentingMember<Person extends ApiCaller>(person: Person) {
  const me = await person.call('updateMe', { body: { locationConsent: true } });
  return Object.assign(person, { userId: me.id, memberId: me.membership!.id });
}

/** "Atölye": a manager, the zone Depo and one employee, with no schedule and no rates. */
export async function openWorkplace(server: Host, details = {}) {
  const founder = await signUp(server, 'Meral Yılmaz');
  const company = await founder.call('createCompany', {
    body: { name: 'Atölye', timeZone: 'Europe/Istanbul', currency: 'TRY', ...details },
  });
  const manager = await asConsentingMember(founder);
  const zone = await manager.call('createZone', { body: DEPO });

  async function hire(displayName: string) {
    const person = await signUp(server, displayName);
    await person.call('joinCompany', { body: await manager.call('getInvite') });
    return asConsentingMember(person);
  }

  const currentQr = async () => (await manager.call('getCurrentQr')).payload;
  return { company, manager, zone, hire, currentQr, employee: await hire('Ayşe') };
}

export type Workplace = Awaited<ReturnType<typeof openWorkplace>>;
