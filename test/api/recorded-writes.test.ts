import { randomUUID } from 'node:crypto';
import { LANGUAGES, routes } from '@attendance/contract';
import { expect, it } from 'vitest';
import { auditEntries } from '../../server/src/db';
import { dumpDatabase } from '../support/database-dump';
import { grantedCall } from '../support/granted-call';
import { serverForFile } from '../support/server-for-file';
import { openWorkplace } from '../support/workplace';

const server = await serverForFile();
const pool = server.db.$client;

const declared = Object.entries(routes).flatMap(([name, { audit }]) =>
  audit ? [[name, audit]] : [],
);

/** Each call does something new, and so has an entry of its own. */
const happensAgain = (name) =>
  routes[name].download || ['issuePairingCode', 'drawPins', 'issueCalendarAddress'].includes(name);

const readLog = async () =>
  (await server.db.select().from(auditEntries).orderBy(auditEntries.id)).map((entry) => ({
    ...entry,
    personal: 'may be erased',
  }));

async function whileTheLogFails(work) {
  await pool.query('rename table audit_entries to out_of_reach');
  return work().finally(() => pool.query('rename table out_of_reach to audit_entries'));
}

/** What each process keeps for Today, and the stamp that says for how long. */
function sharedTermsIn(dump) {
  const rows = JSON.parse(dump);
  const tables = ['pay_policies', 'pay_rules', 'holidays', 'jobs', 'zones', 'leave_types'];
  const plans = rows.schedule_plans.filter(({ scope }) => scope !== 'member');
  const terms = [plans, ...tables.map((table) => rows[table])];
  return { terms, stamp: rows.companies[0].terms_stamp };
}

it.each(declared.filter(([, audit]) => !audit.none))(
  '%s records %s in its own transaction, once, and stamps any shared terms that it changes',
  async (name, action) => {
    const workplace = await openWorkplace(server);
    const { caller, sample } = await grantedCall(name, workplace, server);
    const input = { ...sample, writeId: routes[name].once && randomUUID() };
    const send = async (sender = caller, more = {}) => {
      const response = await sender.send(name, { ...input, ...more });
      await response.arrayBuffer();
      return response.status;
    };
    const dump = () => dumpDatabase(server.db, workplace.company.id);
    const [earlier, stored] = [await readLog(), await dump()];

    expect(await send(server.nobody)).toBe(401);
    if (routes[name].revises) expect(await send(caller, { revision: 999 })).toBe(422);
    expect(await whileTheLogFails(send)).toBe(500);
    expect(await dump()).toBe(stored);

    expect([200, 204]).toContain(await send());
    const [before, after] = [stored, await dump()].map(sharedTermsIn);
    if (after.stamp === before.stamp) expect(after.terms).toEqual(before.terms);
    const log = await readLog();
    const added = log.slice(earlier.length);
    expect(log.slice(0, earlier.length)).toEqual(earlier);
    expect(added.map(({ subject, verb }) => `${subject}.${verb}`)).toContain(action);
    for (const { actorId } of added)
      expect(actorId).toEqual(
        routes[name].access === 'user' ? expect.any(String) : caller.memberId,
      );

    await send();
    expect(await readLog()).toHaveLength(log.length + (happensAgain(name) ? added.length : 0));

    if (name === 'deleteCompany') await caller.call('restoreCompany');
    const reader = name === 'handOver' ? workplace.employee : workplace.manager;
    for (const language of LANGUAGES) {
      const { items } = await reader.call('listAuditEntries', { query: { language } });
      const words = JSON.stringify(
        items.map(({ sentence, details }) => [
          sentence,
          details.flatMap(Object.values).filter(Boolean),
        ]),
      );
      expect(words).not.toMatch(/undefined|null|NaN|\{|_|\b[0-9A-Z]{26}\b/);
    }
  },
);

it.each(declared.filter(([, audit]) => audit.none).map(([name]) => name))(
  '%s records nothing',
  async (name) => {
    const { caller, sample } = await grantedCall(name, await openWorkplace(server), server);
    const newest = (await readLog()).at(-1).id;
    await caller.call(name, sample);
    expect((await readLog()).filter(({ id }) => id > newest)).toEqual([]);
  },
);
