import { expect, it } from 'vitest';
import { dumpDatabase } from '../../support/database-dump';
import { serverForFile } from '../../support/server-for-file';
import { addShiftOn, reportRows } from '../../support/staff';
import { openWorkplace } from '../../support/workplace';

const server = await serverForFile();
const list = (...rows) => ({
  body: Buffer.from(['Name,E-mail,Hourly rate,Payroll id', ...rows].join('\n')),
});
const counts = (added, updated, unchanged) => ({ added, updated, unchanged });

async function companyWith(...rows) {
  const workplace = await openWorkplace(server);
  const { manager } = workplace;
  await manager.call('importMembers', list(...rows));
  return {
    ...workplace,
    importing: (...more) => manager.call('importMembers', list(...more)),
    problemsOf: async (...more) =>
      (await manager.problem('importMembers', list(...more))).errors.map(
        ({ row, field, reason }) => `${row} ${field} ${reason}`,
      ),
    named: async (name) =>
      (await manager.call('listMembers')).items.filter(({ displayName }) => displayName === name),
  };
}

it('doubles nobody when a list is imported again, even twice at once', async () => {
  const rows = [
    'Can,,90,P1',
    'Can,,95,P2',
    'Can,,99,',
    'Elif,elif@example.com,,',
    'Sıla,,,',
    'Şila,,,',
  ];
  const { importing } = await companyWith('Hasan,,,');
  const outcomes = await Promise.all([importing(...rows), importing(...rows)]);
  expect(outcomes).toEqual(expect.arrayContaining([counts(6, 0, 0), counts(0, 0, 6)]));
});

it('matches by payroll id, else by address, else by name, and keeps what a cell leaves empty', async () => {
  const { importing, named } = await companyWith(
    'Can,can@example.com,90,P1',
    'Elif,elif@example.com,80,',
    'İsmail Işık,,70,007',
  );
  expect(
    await importing(
      'Can Demir,demir@example.com,,P1',
      'Elif Şahin,ELIF@example.com,,P2',
      'ISMAIL ISIK,,75,',
    ),
  ).toEqual(counts(0, 3, 0));
  expect(await named('Can Demir')).toMatchObject([
    { email: 'demir@example.com', hourlyRate: '90.00' },
  ]);
  expect(await named('Elif Şahin')).toMatchObject([{ payrollId: 'P2' }]);
  expect(await named('İsmail Işık')).toMatchObject([{ payrollId: '007', hourlyRate: '75.00' }]);
  expect(await importing('İsmail Işık,,75,7')).toEqual(counts(0, 0, 1));
});

it('doubles nobody whose id has got its zeros back or changed its case', async () => {
  const { importing, named } = await companyWith('Can,,,7', 'Elif,,,P1');
  expect(await importing('Can,,,007', 'Elif,,,p1')).toEqual(counts(0, 1, 1));
  expect(await named('Can')).toMatchObject([{ payrollId: '007' }]);
});

it('takes a namesake for someone new when their ids differ', async () => {
  const { importing } = await companyWith('Can,,,P1');
  expect(await importing('Can,,,P2')).toEqual(counts(1, 0, 0));
});

it('finds those who joined by the address of their account, and brings nobody back', async () => {
  const { manager, employee, importing, named } = await companyWith('Can,,,');
  await employee.call('leaveCompany');
  expect(await importing(`Ayşe Işık,${employee.email},,P9`, `Meral Y.,${manager.email},,`)).toEqual(
    counts(0, 2, 0),
  );
  expect(await named('Ayşe Işık')).toMatchObject([
    { id: employee.memberId, status: 'removed', payrollId: 'P9' },
  ]);
  expect(await named('Meral Y.')).toMatchObject([{ role: 'manager', account: 'joined' }]);
});

it('dates a changed rate from today, so that past pay stays', async () => {
  server.clock.set('2026-03-02T06:00:00Z');
  const { manager, importing, named } = await companyWith('Can,,100,');
  const [{ id }] = await named('Can');
  server.clock.set('2026-03-17T15:00:00Z');
  await importing('Can,,150,');
  for (const date of ['2026-03-16', '2026-03-17']) await addShiftOn(manager, id, date);
  expect(await reportRows(manager)).toContainEqual(['Can', 480, '2000.00']);
});

it('imports nothing from a list with bad rows, and names every problem', async () => {
  const { company, problemsOf } = await companyWith(
    'Can,can@example.com,,P1',
    'Can,,,P2',
    'Can,,,P3',
    'Elif,elif@example.com,,P4',
    'Oya,oya@example.com,,P5',
  );
  const before = await dumpDatabase(server.db, company.id);
  expect(
    await problemsOf(
      'Fine,,10,P6',
      ',not an address,-5,',
      '',
      'Zeynep,,"1,250",P6',
      `${'x'.repeat(81)},,1.23456,#N/A`,
      'Can,,,',
      'Elif,can@example.com,,P4',
      'Oya,,,P5',
      'Oya,oya@example.com,,',
      'Ali,,,',
      'ALİ,,,',
      'Murat,,12,50,P7',
      '"Open,,,',
    ),
  ).toEqual([
    '3 Name name_missing',
    '3 E-mail not_an_email',
    '3 Hourly rate not_a_number',
    '5 Hourly rate ambiguous_number',
    '5 Payroll id listed_twice',
    '6 Name text_too_long',
    '6 Hourly rate rate_format',
    '6 Payroll id cell_error',
    '7 Name ambiguous_name',
    '8 E-mail taken',
    '10 E-mail listed_twice',
    '11 Name ambiguous_name',
    '12 Name ambiguous_name',
    '13 Payroll id extra_cells',
    '14 Name unclosed_quote',
  ]);
  expect(await dumpDatabase(server.db, company.id)).toBe(before);
});

it('previews an import without making it', async () => {
  const { company, manager } = await companyWith('Can,,90,');
  const before = await dumpDatabase(server.db, company.id);
  const body = Buffer.from('Name;Department;Hourly rate\nCan;Depo;95,5\nElif;Ofis;');
  expect(await manager.call('previewImport', { body })).toMatchObject({
    ...counts(1, 1, 0),
    ignoredColumns: ['Department'],
    rows: [
      { row: 2, outcome: 'updated', hourlyRate: '95.50', before: { hourlyRate: '90.00' } },
      { row: 3, outcome: 'added', displayName: 'Elif' },
    ],
  });
  expect(await dumpDatabase(server.db, company.id)).toBe(before);
});

it('imports 10,000 people', async () => {
  const rows = Array.from({ length: 10_000 }, (_, n) => `Kişi ${n},k${n}@example.com,${n}.5,P${n}`);
  const { importing, named } = await companyWith(...rows);
  expect(await named('Kişi 9999')).toMatchObject([{ hourlyRate: '9999.50' }]);
  expect(await importing(...rows)).toEqual(counts(0, 0, 10_000));
});
