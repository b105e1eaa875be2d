import { expect, it } from 'vitest';
import { openWorkplace } from '../support/workplace';
import { stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();

it('shows and takes times on a 12-hour clock in America, and never guesses AM or PM', async () => {
  const { manager } = await openWorkplace(stage.server);
  const app = await stage.as(manager, { locale: 'en-US' });
  await app.tap('Set the working hours');
  await app.see('9 AM–5 PM');
  await app.tap('Monday');
  for (const soFar of ['1', '13', '130']) await app.type('End', soFar);
  await app.tap('Add more hours');
  await app.type('Start 2', '6');
  await app.type('End 2', '22');
  await app.tap('Done');
  await app.see('Choose AM or PM.');
  await app.expectAccessible();
  await app.page.getByLabel('Start 2, AM/PM: neither').getByText('PM').click();
  await app.tap('End 2, AM/PM: PM');
  await app.tap('End 2, AM/PM: AM');
  await app.tap('Done');
  await app.see('9 AM–1:30 PM, 6 PM–10 PM');
  await app.tap('Save hours');
  await app.dontSee('Save hours');

  const { distinctDays } = await manager.call('getRota', { query: { from: '2026-03-23' } });
  expect(distinctDays.map(({ blocks }) => blocks)).toContainEqual([
    { start: '09:00', end: '13:30' },
    { start: '18:00', end: '22:00' },
  ]);
});
