import { ROLES, routes } from '@attendance/contract';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { ApiCaller } from '../../dev/api-caller';
import { matching, members, teamSupervisors } from '../../server/src/db';
import { dumpDatabase, restoreCompany } from '../support/database-dump';
import { pairDisplay } from '../support/door';
import { locationStart } from '../support/punches';
import { sampleInput } from '../support/samples';
import { serverForFile } from '../support/server-for-file';
import { askForSunday } from '../support/teams';
import { openWorkplace } from '../support/workplace';
import { REACHES, WHO_MAY_CALL } from './who-may-call';

const server = await serverForFile();
const idsIn = (text) => text.match(/\b[0-9A-Z]{26}\b/g) ?? [];
const outcomeOf = ({ status }) => ([200, 204, 422].includes(status) ? 'admitted' : status);

const kioskOf = (workplace) => pairDisplay(server, workplace, { kiosk: true });
const formerPlace = await openWorkplace(server);
const revoked = await kioskOf(formerPlace);
await formerPlace.manager.call('revokeDisplay', { params: { id: revoked.id } });
const strangers = [server.nobody, new ApiCaller(server.url, 'made-up'), revoked];

const callOf = ({ method, path }) => `${method} ${path}`;
const routesFor = (isKind) =>
  Object.entries(routes)
    .map(([name, route]) => [name, WHO_MAY_CALL[callOf(route)]])
    .filter(([, kind]) => isKind(kind));

/** The id that it takes is only a place in time. */
const ABOUT_NOBODY = ['markAlertsRead'];

it('knows who may call every route, and no other', () => {
  expect(Object.values(routes).map(callOf).sort()).toEqual(Object.keys(WHO_MAY_CALL).sort());
});

it.each(routesFor((kind) => kind === 'anyone'))('%s admits strangers', async (name) => {
  const input = await sampleInput(name, formerPlace, server);
  expect(outcomeOf(await server.nobody.send(name, input))).toBe('admitted');
});

/** A workplace whose employee the route's sample is about, and a rival. No stranger gets in. */
async function prepare(name) {
  const [workplace, rival] = await Promise.all([openWorkplace(server), openWorkplace(server)]);
  const [colleague, display, ...teams] = await Promise.all([
    workplace.hire('Can'),
    kioskOf(workplace),
    ...[workplace, workplace, rival].map(({ manager }, index) =>
      manager.call('createTeam', { body: { name: `Team ${index}` } }),
    ),
  ]);
  const input = await sampleInput(name, workplace, server);
  if (routes[name].method === 'GET') {
    await askForSunday(workplace.employee);
    await workplace.employee.send('startShift', locationStart(server));
  }
  const outcomeFor = async (caller) => outcomeOf(await caller.send(name, input));
  const dump = () => dumpDatabase(server.db, workplace.company.id);
  const before = await dump();
  for (const stranger of strangers) expect(await outcomeFor(stranger)).toBe(401);

  const named = idsIn(JSON.stringify(input));
  async function expectKeptOut(outsider, refusal?) {
    const response = await outsider.send(name, input);
    expect(outcomeOf(response)).toBe(refusal ?? (named.length > 0 ? 404 : 'admitted'));
    expect(idsIn(await response.text()).filter((id) => before.includes(id))).toEqual([]);
  }
  return {
    workplace,
    rival,
    colleague,
    display,
    teams,
    input,
    named,
    before,
    dump,
    outcomeFor,
    expectKeptOut,
  };
}

/** Straight in the database, which is quick, and which no cache may hide. */
async function cast({ company: { id: companyId } }, { memberId }, row) {
  await server.db
    .update(members)
    .set(row)
    .where(matching(members, { companyId, id: memberId }));
  await server.db.delete(teamSupervisors).where(eq(teamSupervisors.companyId, companyId));
  if (row.role === 'supervisor')
    await server.db.insert(teamSupervisors).values({ companyId, memberId, teamId: row.teamId });
}

it.each(routesFor((kind) => kind === 'user' || kind === 'display'))(
  '%s admits only a %s',
  async (name, kind) => {
    const { workplace, rival, colleague, display, before, dump, outcomeFor, expectKeptOut } =
      await prepare(name);
    await expectKeptOut(kind === 'user' ? rival.manager : await kioskOf(rival));
    expect(await outcomeFor(kind === 'user' ? display : workplace.manager)).toBe(403);
    expect(await dump()).toBe(before);

    await cast(workplace, colleague, { status: 'removed' });
    expect((await outcomeFor(colleague)) === 403).toBe(kind === 'display');
    expect(await outcomeFor(kind === 'user' ? workplace.employee : display)).toBe('admitted');
  },
);

function expectedOutcome(reach, whose, isPersonal) {
  if (!reach) return 403;
  if (!isPersonal || reach.includes(whose)) return 'admitted';
  return whose === 'other team' && reach.includes('team') ? 404 : 403;
}

it.each(routesFor((kind) => kind in REACHES))(
  '%s gives each role the reach of a %s',
  async (name, kind) => {
    const {
      workplace,
      rival,
      colleague,
      display,
      teams,
      input,
      named,
      before,
      dump,
      outcomeFor,
      expectKeptOut,
    } = await prepare(name);
    const { company, employee } = workplace;
    const [team, otherTeam, rivalTeam] = teams.map(({ id }) => id);
    const isWrite = routes[name].method !== 'GET';

    const rivalBefore =
      isWrite && named.length === 0 && (await dumpDatabase(server.db, rival.company.id));
    for (const role of ROLES) {
      await cast(rival, rival.employee, { role, teamId: rivalTeam });
      await expectKeptOut(rival.employee, REACHES[kind][role] ? undefined : 403);
      if (rivalBefore && REACHES[kind][role])
        await restoreCompany(server.db, rival.company.id, rivalBefore);
    }

    const ownRows = Object.values(JSON.parse(before))
      .flat()
      .filter((row) => (row.member_id ?? row.id) === employee.memberId);
    const isPersonal = !ABOUT_NOBODY.includes(name) && ownRows.some(({ id }) => named.includes(id));
    const cases = ROLES.flatMap((role) =>
      (isPersonal || !isWrite ? ['own', 'team', 'other team'] : ['team']).map((whose) => ({
        role,
        whose,
        expected: expectedOutcome(REACHES[kind][role], whose, isPersonal),
      })),
    );
    async function attempt({ role, whose, expected }) {
      const caller = whose === 'own' ? employee : colleague;
      await cast(workplace, employee, { role: 'employee', teamId: team });
      await cast(workplace, caller, { role, teamId: whose === 'other team' ? otherTeam : team });
      const response = await caller.send(name, input);
      const reply = await response.text();
      expect.soft(outcomeOf(response), `${role}, ${whose}`).toBe(expected);
      if (whose !== 'own' && !REACHES[kind][role]?.includes(whose))
        expect
          .soft(reply, `${role}, ${whose}`)
          .not.toMatch(new RegExp(`${employee.memberId}|${employee.displayName}`));
    }

    for (const refused of cases.filter(({ expected }) => expected !== 'admitted'))
      await attempt(refused);
    await cast(workplace, colleague, { role: 'manager', status: 'removed' });
    expect([await outcomeFor(colleague), await outcomeFor(display)]).toEqual([403, 403]);
    for (const person of [employee, colleague])
      await cast(workplace, person, { role: 'employee', status: 'active', teamId: null });
    expect(await dump()).toBe(before);

    for (const admitted of cases.filter(({ expected }) => expected === 'admitted')) {
      await attempt(admitted);
      if (isWrite) await restoreCompany(server.db, company.id, before);
    }
  },
);
