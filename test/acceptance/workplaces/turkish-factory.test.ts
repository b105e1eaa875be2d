import { expect, it } from 'vitest';
import { turkishFactory } from '../../../dev/workplaces/turkish-factory';
import { sheetsOf } from '../../support/exported-files';
import { dayCodesOf } from '../../support/payroll-files';
import { stageForFile } from '../browser/stage-for-file';
import { reachPayday } from './reach-payday';

const stage = await stageForFile();

it('takes a Turkish factory from its staff list to the puantaj of a month with Bayram', async () => {
  const { app, tap, acceptDays, grossByName } = await reachPayday(stage, turkishFactory, {
    preset: 'Türkiye, 45-hour week',
    layout: 'Puantaj',
  });
  await tap('Check 3 days');
  await app.see('They worked on a day off.', 'Share of the salary', '₺1,200.00', '₺3,000.00');
  await acceptDays(['Sunday 8 March', 'Tuesday 10 March']);
  await tap('Absence', 'Lock March', 'Lock');
  await app.see('Zeynep Kaya');
  await app.expectAccessible();
  const file = await app.takeFile('Share file');

  const { Puantaj } = await sheetsOf(file);
  const totals = ['Fazla mesai (saat)', 'SGK günü', 'Eksik gün', 'Eksik gün kodu'];
  expect(file.name).toBe('puantaj-2026-03.xlsx');
  expect(
    Puantaj.map((row) => [row['Sicil no'], dayCodesOf(row), ...totals.map((title) => row[title])]),
  ).toEqual([
    ['101', 'HNNNNNNHNNNNNNHNNNYNTTNNNNNNHNN', 7.5, 30, 0, null],
    ['102', 'HNNNNNNNNNNNNNHNNNYTTTNNNNNNHNN', 8.17, 30, 0, null],
    ['103', 'HNNNNNNHRRRNNNHNNNYTTTNNNNNNHNN', 0, 28, 3, '01'],
    ['104', 'HNNNNNNHNNNSSSHNNNYTTTNNNNENHNN', 0, 30, 1, '15'],
    ['105', 'HNRNNNNHNNNNNNHNNNYTTTNEENNNHNN', 0, 28, 3, '12'],
    ['106', '...............NNNYTTTNNNNNNHNN', 0, 16, 0, null],
  ]);
  expect(Puantaj[3]).toMatchObject({ N: 19, H: 4, T: 3, İ: 0, S: 3, R: 0, E: 1, Y: 1 });
  expect(await grossByName()).toEqual({
    'Ayşe Işık': '46500.00', // 45,000 + a day of 1,500 for Bayram
    'Can Demir': '38400.00', // 36,000 + (a Sunday as 7.5 h + 2 h 10 min as 2.5 h) × 160 × 1.5
    'Elif Şahin': '31500.00', // 33,750 × 28 ÷ 30
    'İbrahim Çelik': '45000.00', // 30 of March's 31 days
    'Murat Öz': '33600.00', // 36,000 × 28 ÷ 30
    'Zeynep Kaya': '18000.00', // 33,750 × 16 ÷ 30
  });
});
