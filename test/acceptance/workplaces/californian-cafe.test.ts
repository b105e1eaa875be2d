import { expect, it } from 'vitest';
import { californianCafe } from '../../../dev/workplaces/californian-cafe';
import { stageForFile } from '../browser/stage-for-file';
import { reachPayday } from './reach-payday';

const stage = await stageForFile();

it("takes a Californian café from its staff list to a fortnight's file for Gusto", async () => {
  const { app, tap, acceptDays, grossByName } = await reachPayday(stage, californianCafe, {
    preset: 'California',
    layout: 'Gusto',
  });
  await app.see('File for Gusto');
  await tap('Check 3 days');
  await acceptDays(['Tuesday 7 July', 'Thursday 9 July', 'Monday 13 July']);
  await tap('Lock through 19 Jul', 'Lock');
  await app.see('$3,856.69', 'Lee Park');
  await app.expectAccessible();
  const file = await app.takeFile('Share file');

  expect(file.name).toBe('gusto-2026-07-06_2026-07-19.csv');
  expect(file.bytes.toString().split('\r\n')).toEqual([
    'last_name,first_name,title,gusto_employee_id,regular_hours,overtime_hours,double_overtime_hours,missed_break_hours,bonus',
    'Brooks,Devon,Barista,DB21K4,48.00,8.00,1.00,0.00,50.00',
    // Her week's average is 936 ÷ 42, and 2 h × (that − 20) × 0.5 is 2.29.
    'de la Cruz,Maria,Baker,MC73T9,16.00,0.00,0.00,0.00,2.29',
    'de la Cruz,Maria,Barista,MC73T9,56.00,2.00,0.00,0.00,',
    'Lee Park,Mary Ann,Barista,ML58P2,28.00,0.00,0.00,2.00,',
    // Her missed meal is an hour at 224 ÷ 10, which is neither of her rates.
    'Nair,Priya,Baker,PN40W6,6.00,0.00,0.00,0.00,22.40',
    'Nair,Priya,Barista,PN40W6,4.00,0.00,0.00,0.00,',
    '',
  ]);
  expect(await grossByName()).toEqual({
    'Devon Brooks': '1352.00', // (48 + 8 × 1.5 + 1 × 2) × 21 + 50
    'Maria de la Cruz': '1598.29', // 16 × 26 + (56 + 2 × 1.5) × 20 + 2.29
    'Mary Ann Lee Park': '660.00', // (28 + 2) × 22
    'Priya Nair': '246.40', // 6 × 24 + 4 × 20 + 22.40
  });
});
