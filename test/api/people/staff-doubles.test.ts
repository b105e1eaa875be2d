import { expect, it } from 'vitest';
import { serverForFile } from '../../support/server-for-file';
import { openWorkplace } from '../../support/workplace';

const server = await serverForFile();
const list = (rows, query = {}) => ({
  query,
  body: Buffer.from(['Name;E-mail;Hourly rate;Payroll id', ...rows].join('\n')),
});
const counts = (added, updated, unchanged) => ({ added, updated, unchanged });

async function companyWith(...rows) {
  const workplace = await openWorkplace(server);
  const { manager } = workplace;
  await manager.call('importMembers', list(rows));
  const named = async (name) =>
    (await manager.call('listMembers')).items.find(({ displayName }) => displayName === name);
  return { ...workplace, named };
}

it.each([
  ['lost zeros and a new surname', 'Mira Stone;;120;3'],
  ['a corrected address', 'Mira Vale;mira.vale@example.com;120;'],
  ['the surname first', 'Vale, Mira;;120;'],
  ['a middle name', 'Mira J. Vale;;120;'],
  ['a doubled letter', 'Mira Valle;;120;'],
])('asks about a row with %s, once', async (_, row) => {
  const { manager, named } = await companyWith('Mira Vale;mira@example.com;100;0003');
  const { id } = await named('Mira Vale');
  expect(await manager.call('previewImport', list([row]))).toMatchObject({
    ...counts(0, 0, 0),
    questions: [{ row: 2, answer: null, nearMatches: [{ id }] }],
  });
  expect((await manager.problem('importMembers', list([row]))).errors).toMatchObject([
    { row: 2, reason: 'near_match', message: expect.stringContaining('the member Mira Vale') },
  ]);

  expect(await manager.call('importMembers', list([row], { answers: `2:${id}` }))).toEqual(
    counts(0, 1, 0),
  );
  expect(await named(row.split(';')[0])).toMatchObject({
    id,
    hourlyRate: '120.00',
    payrollId: '0003',
  });
  expect(await manager.call('importMembers', list([row]))).toEqual(counts(0, 0, 1));
});

it('remembers the work address of someone who joined with a private one', async () => {
  const { manager, employee, named } = await companyWith('Can;;;');
  const rows = ['Ayşe;ayse@work.example;90;'];
  expect(await manager.refusal('importMembers', list(rows))).toBe('invalid_input');
  await manager.call('importMembers', list(rows, { answerAll: 'same' }));
  expect(await named('Ayşe')).toMatchObject({ email: employee.email, hourlyRate: '90.00' });
  expect(await manager.call('importMembers', list(rows))).toEqual(counts(0, 0, 1));
});

it('adds someone who is said to be new, and takes no answer that was not offered', async () => {
  const { manager, employee } = await companyWith('Mira Vale;;;');
  const answering = (answer) => list(['Vale, Mira;;;'], { answers: `2:${answer}` });
  expect(await manager.refusal('importMembers', answering(employee.memberId))).toBe(
    'invalid_input',
  );
  expect(await manager.call('importMembers', answering('new'))).toEqual(counts(1, 0, 0));
});

it('asks nothing about other ids, or about a member whom another row matches', async () => {
  const { manager } = await companyWith('Mira Vale;;;1', 'Can Öz;can@example.com;;');
  const rows = ['Vale, Mira;;;2', 'Can Öz;other@example.com;;', 'Can Öz;can@example.com;;'];
  expect(await manager.call('importMembers', list(rows))).toEqual(counts(2, 0, 1));
});

it('gives one member to no two rows', async () => {
  const { manager, named } = await companyWith('Mira Vale;;;');
  const { id } = await named('Mira Vale');
  const answersTo = async (query) =>
    (
      await manager.call('previewImport', list(['Mira A. Vale;;;', 'Mira B. Vale;;;'], query))
    ).questions.map(({ answer }) => answer);
  expect(await answersTo({ answerAll: 'same' })).toEqual([null, null]);
  expect(await answersTo({ answers: `2:${id},3:${id}` })).toEqual([id, null]);
});

it('gives no raise to a removed twin', async () => {
  const { manager, named } = await companyWith('Mira Vale;;100;0003', 'Mira Stone;;100;3');
  const [mira, twin] = [await named('Mira Vale'), await named('Mira Stone')];
  await manager.call('updateMember', { params: { id: twin.id }, body: { status: 'removed' } });
  const raise = ['Mira Stone;;120;3'];
  expect(await manager.refusal('importMembers', list(raise))).toBe('invalid_input');
  await manager.call('importMembers', list(raise, { answerAll: 'new' }));
  await manager.call('importMembers', list(raise, { answerAll: 'same' }));
  const now = ({ id }) => manager.call('getMember', { params: { id } });
  expect(await now(mira)).toMatchObject({ hourlyRate: '120.00', payrollId: '0003' });
  expect(await now(twin)).toMatchObject({ hourlyRate: '100.00' });
});
