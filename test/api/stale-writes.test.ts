import { routes } from '@attendance/contract';
import { expect, it } from 'vitest';
import { dumpDatabase } from '../support/database-dump';
import { grantedCall } from '../support/granted-call';
import { march, openNineToFive } from '../support/mishaps';
import { serverForFile } from '../support/server-for-file';
import { openWorkplace } from '../support/workplace';

const server = await serverForFile();

const listed =
  (name, query?) =>
  async (read, { id }) =>
    (await read(name, { query })).items.find((item) => item.id === id);
const hoursOf = (read, { memberId }) => read('listSchedules', { query: { memberId } });
async function dayOf(read, { memberId }) {
  const { members } = await read('getRota', { query: { from: '2026-03-18' } });
  return { revision: members.find(({ id }) => id === memberId).revisions[0] };
}

/** Where a caller reads the revision that each route's `revises` names. */
const READERS = {
  'the company': async (read) => (await read('getMe')).company,
  'the team': listed('listTeams'),
  'the zone': listed('listZones'),
  'the payroll settings': (read) => read('getPayrollSettings'),
  'the work limits': (read) => read('getWorkLimits'),
  'the named shifts': (read) => read('listNamedShifts'),
  'the job': listed('listJobs'),
  'the leave type': listed('listLeaveTypes'),
  'the leave': (read, params) => read('getLeave', { params }),
  "the member's balances": (read, { memberId }) =>
    read('listLeaveBalances', { query: { memberId } }),
  'the open shift': (read, { id }) =>
    read('listCandidates', { params: { id } }).then(
      ({ shift }) => shift,
      () => undefined,
    ),
  'the display': listed('listDisplays'),
  'the pattern': listed('listPatterns'),
  'the issue': listed('listIssues'),
  'the shift': (read, params) => read('getShift', { params }),
  'the request': (read, ids) => listed('listRequests', { memberId: ids.memberId })(read, ids),
  'the member': listed('listMembers'),
  "the member's rates": (read, params) => read('listRates', { params }),
  'the pay rules': (read) => read('listPayRules'),
  'the holidays': (read) => read('listHolidays'),
  "the company's hours": (read) => read('listSchedules'),
  "the member's hours": hoursOf,
  "the first member's hours": hoursOf,
  'those hours': hoursOf,
  "the member's day": dayOf,
  "the member's first day in the range": dayOf,
};

it.each(Object.entries(routes).filter(([, { revises }]) => revises))(
  '%s goes through on the revision that was read, and then no longer',
  async (name, { revises }) => {
    const workplace = await openWorkplace(server);
    const { company, manager, employee } = workplace;
    const { caller, sample } = await grantedCall(name, workplace, server);
    const read = () =>
      READERS[revises]((...call) => manager.call(...call), {
        ...sample.params,
        memberId: employee.memberId,
      });
    const { revision } = await read();

    const stored = await dumpDatabase(server.db, company.id);
    expect(await caller.refusal(name, { ...sample, revision: revision + 1 })).toBe(
      'changed_meanwhile',
    );
    expect(await dumpDatabase(server.db, company.id)).toBe(stored);

    await caller.call(name, { ...sample, revision });
    const after = await read();
    expect([after?.revision, await caller.refusal(name, { ...sample, revision })]).toEqual(
      after ? [revision + 1, 'changed_meanwhile'] : [undefined, 'not_found'],
    );
  },
);

it("leaves no manager's edit of a shared record without a revision", () => {
  const unguarded = Object.entries(routes).filter(
    ([, { access, method, revises, body }]) =>
      !['user', 'member'].includes(access) &&
      ['PUT', 'PATCH'].includes(method) &&
      !revises &&
      !body?.shape?.revisions &&
      !body?.shape?.days?.element?.shape?.revision,
  );
  // Nobody can read a PIN, so nobody has seen an older one.
  expect(unguarded.map(([name]) => name)).toEqual(['setPin']);
});

async function twoManagersAndARequest() {
  const workplace = await openNineToFive(server);
  const { manager, employee, hire, start, end } = workplace;
  const second = await hire('Can');
  await manager.call('updateMember', {
    params: { id: second.memberId },
    body: { role: 'manager' },
  });
  await start(march(16, '09:00'));
  const shift = await end(march(16, '17:00'));
  const request = await employee.call('createRequest', {
    body: { kind: 'correction', shiftId: shift.id, endAt: march(16, '19:00'), reason: 'Stayed' },
  });
  return { manager, second, shift, params: { id: request.id } };
}

it('never tells a second manager that they approved a request, though they send no revision', async () => {
  const { manager, second, params } = await twoManagersAndARequest();
  await manager.call('approveRequest', { params, body: {} });
  expect(await second.refusal('approveRequest', { params, body: {} })).toBe('request_closed');
});

it('refuses an approval whose shift another manager has corrected since', async () => {
  const { manager, second, shift, params } = await twoManagersAndARequest();
  await manager.call('correctShift', {
    params: { id: shift.id },
    body: { endAt: march(16, '18:00'), reason: 'I saw her go' },
  });
  expect(
    await second.refusal('approveRequest', { params, body: { shiftRevision: shift.revision } }),
  ).toBe('changed_meanwhile');
});

it('counts an import as a change of the details and rates that it touches', async () => {
  const { manager } = await openWorkplace(server);
  const hasan = await manager.call('addMember', { body: { displayName: 'Hasan', payrollId: '7' } });
  await manager.call('importMembers', {
    body: Buffer.from('Name,Payroll id,Hourly rate\nHasan Er,7,90'),
  });
  const params = { id: hasan.id };
  expect([
    await manager.refusal('updateMember', {
      params,
      body: { displayName: 'Hasan', revision: hasan.revision },
    }),
    await manager.refusal('setRate', {
      params,
      body: { hourlyRate: '80', revision: hasan.ratesRevision },
    }),
  ]).toEqual(['changed_meanwhile', 'changed_meanwhile']);
});
