import { routes } from '@attendance/contract';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { ApiCaller } from '../../dev/api-caller';
import { members } from '../../server/src/db';
import { dumpDatabase } from '../support/database-dump';
import { pairDisplay } from '../support/door';
import { sampleInput } from '../support/samples';
import { serverForFile } from '../support/server-for-file';
import { openWorkplace } from '../support/workplace';
import { REACHES, WHO_MAY_CALL } from './who-may-call';

const server = await serverForFile();
const idsIn = (text) => text.match(/\b[0-9A-Z]{26}\b/g) ?? [];
const ADMITTED = [200, 204, 422];

const kioskOf = (workplace) => pairDisplay(server, workplace, { kiosk: true });
const formerPlace = await openWorkplace(server);
const revoked = await kioskOf(formerPlace);
await formerPlace.manager.call('revokeDisplay', { params: { id: revoked.id } });

const callOf = ({ method, path }) => `${method} ${path}`;
const expected = Object.entries(routes).map(([name, route]) => [name, WHO_MAY_CALL[callOf(route)]]);

it('knows who may call every route, and no other', () => {
  expect(Object.values(routes).map(callOf).sort()).toEqual(Object.keys(WHO_MAY_CALL).sort());
});

it.each(expected.filter(([, access]) => access === 'anyone'))(
  '%s admits strangers',
  async (name) => {
    const input = await sampleInput(name, formerPlace, server);
    expect((await server.nobody.send(name, input)).status).toBeOneOf(ADMITTED);
  },
);

it.each(expected.filter(([, access]) => access !== 'anyone'))(
  '%s admits only a %s',
  async (name, access) => {
    const [workplace, rival] = await Promise.all([openWorkplace(server), openWorkplace(server)]);
    const removed = await workplace.hire('Leaver');
    await server.db
      .update(members)
      .set({ status: 'removed' })
      .where(eq(members.id, removed.memberId));
    const display = await kioskOf(workplace);
    const input = await sampleInput(name, workplace, server);
    const statusFor = async (caller) => (await caller.send(name, input)).status;
    const before = await dumpDatabase(server.db, workplace.company.id);

    expect(await statusFor(server.nobody)).toBe(401);
    expect(await statusFor(new ApiCaller(server.url, 'made-up'))).toBe(401);
    expect(await statusFor(revoked)).toBe(401);
    if (access !== 'user') expect(await statusFor(removed)).toBe(403);
    const isForEmployees = access === 'user' || REACHES[access]?.employee;
    if (!isForEmployees) expect(await statusFor(workplace.employee)).toBe(403);
    expect(await statusFor(access === 'display' ? workplace.manager : display)).toBe(403);

    const toRival = await (access === 'display' ? await kioskOf(rival) : rival.manager).send(
      name,
      input,
    );
    expect(toRival.status).toBeOneOf(idsIn(JSON.stringify(input)).length > 0 ? [404] : ADMITTED);
    expect(idsIn(await toRival.text()).filter((id) => before.includes(id))).toEqual([]);
    expect(await dumpDatabase(server.db, workplace.company.id)).toBe(before);

    if (access === 'user') expect(await statusFor(removed)).not.toBe(403);
    const admitted = { display }[access] ?? workplace[isForEmployees ? 'employee' : 'manager'];
    expect(await statusFor(admitted)).toBeOneOf(ADMITTED);
  },
);
