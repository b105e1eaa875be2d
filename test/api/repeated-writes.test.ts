import { randomUUID } from 'node:crypto';
import { routes } from '@attendance/contract';
import { describe, expect, it } from 'vitest';
import { dumpDatabase } from '../support/database-dump';
import { grantedCall } from '../support/granted-call';
import { serverForFile } from '../support/server-for-file';
import { DEPO, openWorkplace } from '../support/workplace';

const server = await serverForFile();
const writes = Object.keys(routes).filter((name) => routes[name].method !== 'GET');

/** Only a hash of the first secret is kept, so a repeat draws another, which replaces it. */
const DRAWS_A_SECRET = ['requestCode', 'issuePairingCode', 'drawPins', 'issueCalendarAddress'];

/** A repeat has no effect, but the first has used up what it came with. */
const SECOND_ANSWER = {
  verifyCode: { code: 'code_invalid' },
  pairDisplay: { code: 'pairing_code_invalid' },
  createApiKey: { token: null },
  signOut: { code: 'unauthenticated' },
  deleteAccount: { code: 'unauthenticated' },
  handOver: { code: 'forbidden' },
  leaveCompany: { code: 'forbidden' },
  deleteCompany: { code: 'forbidden' },
  acceptShifts: { accepted: 0 },
  importMembers: { added: 0, unchanged: 1 },
};

async function prepare(name) {
  const { caller, sample } = await grantedCall(name, await openWorkplace(server), server);
  const writeId = routes[name].once && randomUUID();
  return async () => {
    const response = await caller.send(name, { ...sample, writeId });
    return { ok: response.ok, reply: JSON.parse((await response.text()) || 'null') };
  };
}

it.each(writes.filter((name) => !DRAWS_A_SECRET.includes(name)))(
  '%s, sent twice, has its effect once',
  async (name) => {
    const send = await prepare(name);
    const first = await send();
    expect(first.ok).toBe(true);
    // A code that is used up counts as a wrong try.
    const dump = async () => ({
      ...JSON.parse(await dumpDatabase(server.db)),
      ...(name === 'verifyCode' && { rate_limits: [] }),
    });
    const stored = await dump();

    const second = await send();
    if (SECOND_ANSWER[name]) expect(second.reply).toMatchObject(SECOND_ANSWER[name]);
    else expect(second).toEqual(first);
    expect(await dump()).toEqual(stored);
  },
);

it.each(writes.filter((name) => routes[name].once && name !== 'createApiKey'))(
  '%s, sent three times at once, has one answer',
  async (name) => {
    const send = await prepare(name);
    const [first, ...others] = await Promise.all([send(), send(), send()]);
    expect(first.ok).toBe(true);
    expect(others).toEqual([first, first]);
  },
);

describe("a create's id", () => {
  it("is the caller's own, so another's use of it makes and shows nothing of theirs", async () => {
    const [ours, theirs] = [await openWorkplace(server), await openWorkplace(server)];
    const id = randomUUID();
    const zone = await ours.manager.call('createZone', { body: { ...DEPO, id } });
    expect(
      await ours.manager.call('createZone', {
        body: { ...DEPO, name: 'Edited', id: id.toUpperCase() },
      }),
    ).toEqual(zone);
    expect(
      await theirs.manager.call('createZone', { body: { ...DEPO, name: 'Theirs', id } }),
    ).toMatchObject({ name: 'Theirs' });
  });

  it('is not used up by a refusal', async () => {
    const { manager, employee } = await openWorkplace(server);
    const body = { id: randomUUID(), displayName: 'Hasan' };
    expect(await manager.refusal('addMember', { body: { ...body, email: employee.email } })).toBe(
      'invalid_input',
    );
    expect(await manager.call('addMember', { body })).toMatchObject({ displayName: 'Hasan' });
  });

  it('must be a UUID', async () => {
    const { manager } = await openWorkplace(server);
    const { errors } = await manager.problem('createZone', { body: { ...DEPO, id: '7' } });
    expect(errors).toMatchObject([{ field: 'id' }]);
  });
});
