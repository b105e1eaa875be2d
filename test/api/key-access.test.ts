import { API_KEY_ROLES, routes } from '@attendance/contract';
import { expect, it } from 'vitest';
import { makeKey } from '../support/api-keys';
import { dumpDatabase } from '../support/database-dump';
import { grantedCall } from '../support/granted-call';
import { sampleInput } from '../support/samples';
import { serverForFile } from '../support/server-for-file';
import { openWorkplace } from '../support/workplace';
import { CLOSED_TO_KEYS, REACHES, WHO_MAY_CALL } from './who-may-call';

const server = await serverForFile();
const idsIn = (text) => text.match(/\b[0-9A-Z]{26}\b/g) ?? [];

/** Each has been used, so that noting its use changes nothing more. */
async function openWithKeys() {
  const workplace = await openWorkplace(server);
  const keys = {};
  for (const role of API_KEY_ROLES) {
    keys[role] = await makeKey(server, workplace.manager, role);
    await keys[role].call('listZones');
  }
  return { ...workplace, keys };
}

const kinds = Object.entries(routes)
  .map(([name, { method, path }]) => [name, WHO_MAY_CALL[`${method} ${path}`]])
  .filter(([, kind]) => kind !== 'anyone');
const bystander = await openWithKeys();

it.each(kinds.filter(([, kind]) => CLOSED_TO_KEYS.includes(kind)))(
  '%s, for a %s, admits no key',
  async (name) => {
    const input = await sampleInput(name, await openWorkplace(server), server);
    for (const key of Object.values(bystander.keys))
      expect((await key.send(name, input)).status).toBe(403);
  },
);

it.each(kinds.filter(([, kind]) => !CLOSED_TO_KEYS.includes(kind)))(
  '%s gives a key the reach of a %s, in its own company',
  async (name, kind) => {
    const workplace = await openWithKeys();
    const { sample } = await grantedCall(name, workplace, server);
    if (name === 'updateMember') delete sample.body.role;
    const dump = () => dumpDatabase(server.db, workplace.company.id);
    const before = await dump();

    const outsiders = await bystander.keys.manager.send(name, sample);
    if (idsIn(JSON.stringify(sample)).length > 0) expect(outsiders.status).toBe(404);
    expect(idsIn(await outsiders.text()).filter((id) => before.includes(id))).toEqual([]);

    for (const role of API_KEY_ROLES.filter((one) => !REACHES[kind][one]))
      expect((await workplace.keys[role].send(name, sample)).status, role).toBe(403);
    expect(await dump()).toBe(before);

    for (const role of API_KEY_ROLES.filter((one) => REACHES[kind][one])) {
      const key = workplace.keys[role];
      await key.call(name, sample);
      if (typeof routes[name].audit === 'string')
        expect((await workplace.manager.call('listAuditEntries')).items[0]).toMatchObject({
          actorName: 'Payroll script',
          apiKeyId: key.id,
        });
    }
  },
);
