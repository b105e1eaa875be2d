import { expect, it } from 'vitest';
import { printedRowsOf, sheetsOf, textOf } from '../../support/exported-files';
import { march, openNineToFive } from '../../support/mishaps';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();
const query = { from: '2026-03-09', to: '2026-03-15' };

it('keeps the names of the company and its zones in the files of a locked period', async () => {
  const { manager, company, start, end } = await openNineToFive(server);
  await start(march(9, '09:00'));
  await end(march(9, '17:00'));
  const lock = (through) => manager.call('setLock', { body: { through } });
  const names = async () => [
    /Timesheet · (.*?)</.exec(textOf(await manager.call('printTimesheets', { query })))[1],
    (await sheetsOf(await manager.call('getWorkbook', { query }))).Shifts[0].Zone,
  ];
  await lock('2026-03-15');

  const [{ id, name, lat, lng, radiusM }] = (await manager.call('listZones')).items;
  await manager.call('updateZone', { params: { id }, body: { name: 'Şube', lat, lng, radiusM } });
  await manager.call('updateCompany', { body: { name: 'Yeni Atölye' } });
  for (const through of ['2026-03-15', '2026-03-16', '2026-03-15']) {
    await lock(through);
    expect(await names()).toEqual([company.name, name]);
  }
  for (const through of ['2026-03-08', '2026-03-15']) {
    await lock(through);
    expect(await names()).toEqual(['Yeni Atölye', 'Şube']);
  }
});

it('prints hours and minutes, so that the rows add up to their total', async () => {
  const { employee, start, end } = await openNineToFive(server);
  for (const day of [9, 10, 11]) {
    await start(march(day, '09:00'));
    await end(march(day, '17:20'));
  }
  const cells = printedRowsOf(await employee.call('printTimesheet', { query })).flat();
  expect(cells.filter((cell) => /^\d+:\d\d$/.test(cell)).join(' ')).toBe(
    '8:20 0:20 8:20 0:20 8:20 0:20 25:00 1:00',
  );
});
