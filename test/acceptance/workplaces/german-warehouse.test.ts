import { expect, it } from 'vitest';
import { germanWarehouse } from '../../../dev/workplaces/german-warehouse';
import { lodasOf } from '../../support/payroll-files';
import { stageForFile } from '../browser/stage-for-file';
import { reachPayday } from './reach-payday';

const stage = await stageForFile();

const FROM_THE_TAX_ADVISER = {
  'Consultant number': '1234567',
  'Client number': '10001',
  'Ordinary time': '100',
  Salary: '200',
  'Premium: Night': '310',
  'Premium: Sunday': '320',
  'Premium: Holiday': '330',
  Sickness: '400',
};

it('takes a German warehouse from its staff list to a month of nights for DATEV', async () => {
  const { app, tap, acceptDays, manager, idOf, grossByName } = await reachPayday(
    stage,
    germanWarehouse,
    {
      preset: 'Germany',
      layout: 'DATEV',
    },
  );
  await tap('Check 1 day');
  await acceptDays(['Saturday 24 October']);
  await tap('Lock October', 'Lock');
  await tap('Enter what DATEV needs');
  for (const [label, code] of Object.entries(FROM_THE_TAX_ADVISER)) await app.type(label, code);
  await tap('Save');
  await app.see(
    '€6,293.75',
    '€6,400.00',
    '€12,693.75',
    'Salary assumed: €3,100.00',
    /left out: Ionuț Popescu$/,
  );
  await app.expectAccessible();
  const file = await app.takeFile('Share file');

  const { general, bookings } = lodasOf(file);
  const bookedFor = (pnr) =>
    Object.fromEntries(
      bookings
        .filter((booking) => booking.pnr === pnr)
        .map(({ la_eigene, bs_wert_butab, bs_nr }) => [
          la_eigene,
          `${bs_wert_butab} ${{ 1: 'h', 2: '€' }[bs_nr]}`,
        ]),
    );
  expect(file.name).toBe('lodas-2026-10.txt');
  expect(general).toMatchObject({ Ziel: 'LODAS', BeraterNr: '1234567', MandantenNr: '10001' });
  expect(bookings.map((booking) => booking.abrechnung_zeitraum)).toEqual(
    Array(12).fill('01.10.2026'),
  );
  // A night is 7.5 h, of which 6.5 earn 25%. That of the 2nd has 5.5 h of the holiday, at 125%.
  expect(['1001', '1002', '1003', '1004'].map(bookedFor)).toEqual([
    // 20 nights at 18, and 2 off sick.
    { 100: '150,00 h', 310: '585,00 €', 330: '123,75 €', 400: '15,00 h' },
    // 22 nights at 16, and one of 8.5 h, of which 7.5 are night and 6.5 Sunday.
    { 100: '173,50 h', 310: '602,00 €', 320: '52,00 €', 330: '110,00 €' },
    // 21 nights at 20. Her salary is whole, and her extra hours go to the time account.
    { 310: '682,50 €', 330: '137,50 €' },
    // 10 nights at 20, and 18 of 31 days less salary.
    { 200: '-1800,00 €', 310: '325,00 €' },
  ]);
  expect(await grossByName()).toEqual({
    'Anja Weiß': '3408.75',
    'Ionuț Popescu': '0.00',
    'Jürgen Müller': '3540.00',
    'Sabine Köhler': '4120.00',
    'Tomasz Nowak': '1625.00',
  });
  const query = { memberId: idOf('1003'), on: '2026-10-31' };
  expect((await manager.call('listLeaveBalances', { query })).items).toMatchObject([
    { balance: 6 * 90 - 450 },
  ]);
});
