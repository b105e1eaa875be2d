import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { csvRecordsOf, sheetsOf, textOf } from '../support/exported-files';
import { march, openNineToFive } from '../support/mishaps';
import { DESK, stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();
const { server } = stage;

/** What truly happened: the day of March, the minutes worked, and the hourly rate in kuruş. */
const TRUTH = {
  Ayşe: [
    [3, 480, 10000],
    [10, 600, 10000],
    [18, 575, 12050],
    [24, 540, 12050],
  ],
  Can: [
    [5, 550, 9000],
    [14, 240, 9000],
    [19, 480, 9000],
    [20, 480, 9000],
    [26, 510, 9000],
  ],
  Elif: [
    [4, 570, 8000],
    [12, 300, 8000],
  ],
};

/** Eight hours on a weekday, then time and a half; double at the weekend; rounded each day. */
function rowOf(employee) {
  let [worked, overtime, kurus] = [0, 0, 0];
  for (const [day, minutes, rate] of TRUTH[employee]) {
    const isWeekend = day % 7 <= 1;
    const extra = isWeekend ? minutes : Math.max(0, minutes - 480);
    worked += minutes;
    overtime += extra;
    kurus += Math.round((extra * rate * (isWeekend ? 4 : 3)) / 120);
  }
  return {
    employee,
    month: '2026-03',
    worked_hours: (worked / 60).toFixed(2),
    overtime_hours: (overtime / 60).toFixed(2),
    pay: (kurus / 100).toFixed(2),
    currency: 'TRY',
  };
}

const lira = (amount) => `₺${Number(amount).toLocaleString('en', { minimumFractionDigits: 2 })}`;

async function liveThroughMarch() {
  server.clock.set(march(1, '12:00'));
  const {
    manager,
    employee: ayse,
    hire,
    at,
    start,
    end,
    exit,
    endWithoutStart,
  } = await openNineToFive(server);
  const [can, elif] = [await hire('Can'), await hire('Elif')];
  const setRate = ({ memberId }, hourlyRate) =>
    manager.call('setRate', { params: { id: memberId }, body: { hourlyRate } });
  async function work(person, day, from, to, fields = {}) {
    await start(march(day, from), person, fields);
    await end(march(day, to), person);
  }
  await setRate(can, '90');

  // A forgotten scan.
  await start(march(3, '09:00'), ayse);
  await work(elif, 4, '09:00', '18:30');

  // A false exit, and "I'm still here".
  const punchId = randomUUID();
  await start(march(5, '09:00'), can);
  await exit(march(5, '11:00'), can, { unconfirmed: true });
  await work(can, 5, '11:25', '18:10', { id: punchId });
  await at(march(5, '18:11'), () => can.call('createRequest', { body: { kind: 'gap', punchId } }));
  await work(ayse, 10, '09:00', '19:00');

  // A leaver, removed in the middle of a shift, who was never given a rate.
  await start(march(12, '09:00'), elif);
  await at(march(12, '14:00'), () =>
    manager.call('updateMember', { params: { id: elif.memberId }, body: { status: 'removed' } }),
  );
  await work(can, 14, '10:00', '14:00');

  await at(march(16, '09:00'), () => setRate(ayse, '120.50'));
  await work(ayse, 18, '09:00', '18:35');
  for (const day of [19, 20]) await work(can, day, '09:30', '17:00', { at: march(day, '09:00') });
  // Ayşe's phone is dead all through the 24th, and Can's on the morning of the 26th.
  await endWithoutStart(march(26, '17:30'), can);

  server.clock.set('2026-04-01T09:00:00+03:00');
  return { manager, ayse, setRate };
}

it('takes a messy month through review, lock and export', async () => {
  const { manager, ayse, setRate } = await liveThroughMarch();
  const rows = Object.keys(TRUTH).map(rowOf);
  const total = rows.reduce((sum, { pay }) => sum + Math.round(pay * 100), 0) / 100;

  const phone = await stage.as(ayse);
  await phone.tap('Month');
  await phone.tap('Previous month');
  await phone.tap('Tue 24');
  await phone.tap('Ask for a correction');
  await phone.type('Start', '9');
  await phone.type('End', '18.00');
  await phone.tap('Phone was dead');
  await phone.see('Lasts 9 h');
  await phone.expectAccessible();
  await phone.tap('Send request');
  await phone.see('1 waiting');

  const desk = await stage.as(manager, DESK);

  await desk.tap('Reports');
  await desk.tap('Previous month');
  await desk.tap('Lock March');
  await desk.see('1 refused punch is still in Review');
  await desk.tap('Cancel');
  await desk.see('Review has 7 items in all.');
  await desk.tap('4 shifts need review before you pay');
  await desk.see(
    '7 to decide',
    '8 h less, ₺1,150.00 less gross pay',
    '25 min more, ₺56.25 more overtime pay',
  );
  await desk.expectAccessible();
  for (const [button, left] of [
    ['Accept all 2', 5],
    ['End at 17:00, as scheduled', 4],
    ['Approve', 3],
    ['Approve', 2],
    ['Add 09:00–17:30', 1],
  ]) {
    await desk.tap(button);
    await desk.see(`${left} to decide`);
  }
  await desk.tap('Set a rate');
  await desk.type('Hourly rate', '80');
  await desk.tap('Save rate');
  await desk.see('Nothing needs a decision');

  await desk.tap('Open Reports');
  await desk.tap('Lock March');
  await desk.tap('Lock');
  await desk.see('Locked for payroll through 31 Mar 2026', lira(total));
  const csv = await desk.takeFile('Share CSV');
  expect(csvRecordsOf(csv)).toEqual(rows);
  const { Summary } = await sheetsOf(await desk.takeFile('Excel'));
  expect(Summary.at(-1)['Overtime pay (TRY)']).toBe(total);

  await setRate(ayse, '200');
  expect(textOf(await desk.takeFile('Share CSV'))).toBe(textOf(csv));

  await desk.tap('Elif');
  await desk.see('Thu 12', 'Tue 3');
  await desk.dontSee('Fri 13');

  await phone.tap('Your requests');
  await phone.see('Approved');
  await phone.expectAccessible();
  await phone.tap('See the shift');
  await phone.see('Request approved', 'Meral Yılmaz · 1 Apr, 09:00', 'Locked');
  await phone.open('/month?month=2026-03');
  await phone.see(lira(rowOf('Ayşe').pay));
});
