import { routes } from '@attendance/contract';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { ApiCaller } from '../../dev/api-caller';
import { members } from '../../server/src/db';
import { dumpDatabase } from '../support/database-dump';
import { serverForFile } from '../support/server-for-file';
import { openWorkplace } from '../support/workplace';
import { sampleInput } from './samples';

const server = await serverForFile();
const idsIn = (text) => text.match(/\b[0-9A-Z]{26}\b/g) ?? [];
const ADMITTED = [200, 204, 422];

it.each(Object.entries(routes).filter(([, route]) => route.access !== 'anyone'))(
  '%s admits only the callers it declares',
  async (name, { access }) => {
    const [workplace, rival] = await Promise.all([openWorkplace(server), openWorkplace(server)]);
    const removed = await workplace.hire('Leaver');
    await server.db
      .update(members)
      .set({ status: 'removed' })
      .where(eq(members.id, removed.memberId));
    const input = await sampleInput(name, workplace, server);
    const statusFor = async (caller) => (await caller.send(name, input)).status;
    const before = await dumpDatabase(server.db, workplace.company.id);

    expect(await statusFor(server.nobody)).toBe(401);
    expect(await statusFor(new ApiCaller(server.url, 'made-up'))).toBe(401);
    if (access !== 'user') expect(await statusFor(removed)).toBe(403);
    if (access === 'manager') expect(await statusFor(workplace.employee)).toBe(403);

    const toRival = await rival.manager.send(name, input);
    expect(toRival.status).toBeOneOf(idsIn(JSON.stringify(input)).length > 0 ? [404] : ADMITTED);
    expect(idsIn(await toRival.text()).filter((id) => before.includes(id))).toEqual([]);
    expect(await dumpDatabase(server.db, workplace.company.id)).toBe(before);

    expect(
      await statusFor(access === 'manager' ? workplace.manager : workplace.employee),
    ).toBeOneOf(ADMITTED);
  },
);

it('lets strangers call only the routes that sign them in', () => {
  const open = Object.values(routes).filter((route) => route.access === 'anyone');
  expect(open.map((route) => route.path)).toEqual(['/auth/request-code', '/auth/verify-code']);
});
