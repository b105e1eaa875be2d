import { randomUUID } from 'node:crypto';
import type { Reply } from '@attendance/contract';
import { ApiCaller } from '../../dev/api-caller';
import type { TestServer } from './test-server';

export const DEPO = { name: 'Depo', lat: 41.0082, lng: 28.9784, radiusM: 100 };

const METRES_PER_DEGREE = 111_195;

export function metresFromDepo(metres: number, accuracy = 10) {
  return { lat: DEPO.lat + metres / METRES_PER_DEGREE, lng: DEPO.lng, accuracy };
}

type Host = Pick<TestServer, 'nobody' | 'mailbox'> & Partial<Pick<TestServer, 'accounts'>>;

const newAddress = () => `${randomUUID()}@example.com`;

export async function signUp(server: Host, displayName: string, email = newAddress()) {
  return Object.assign(await server.nobody.signIn(server.mailbox, email, displayName), {
    email,
    displayName,
  });
}

/** Someone who has agreed to the use of their location, and whom `enter` takes into a company. */
async function newMember(
  server: Host,
  displayName: string,
  enter: (person: ApiCaller) => Promise<unknown>,
) {
  const { accounts } = server;
  if (!accounts) {
    const person = await signUp(server, displayName);
    await enter(person);
    const me = await person.call('updateMe', { body: { locationConsent: true } });
    return Object.assign(person, { userId: me.id, memberId: me.membership!.id });
  }

  const email = newAddress();
  const { token, userId } = await accounts.add(displayName, email);
  const person = new ApiCaller(server.nobody.serverUrl, token);
  await enter(person);
  const memberId = await accounts.memberIdOf(userId);
  return Object.assign(person, { email, displayName, userId, memberId });
}

/** "Atölye": a manager, the zone Depo and one employee, with no schedule and no rates. */
export async function openWorkplace(server: Host, details = {}) {
  let company!: Reply<'createCompany'>;
  const manager = await newMember(server, 'Meral Yılmaz', async (founder) => {
    company = await founder.call('createCompany', {
      body: { name: 'Atölye', timeZone: 'Europe/Istanbul', currency: 'TRY', ...details },
    });
  });
  const zone = await manager.call('createZone', { body: DEPO });

  const hire = (displayName: string) =>
    newMember(server, displayName, async (person) =>
      person.call('joinCompany', { body: await manager.call('getInvite') }),
    );

  const currentQr = async () => (await manager.call('getCurrentQr')).payload;
  return { company, manager, zone, hire, currentQr, employee: await hire('Ayşe') };
}

export type Workplace = Awaited<ReturnType<typeof openWorkplace>>;
