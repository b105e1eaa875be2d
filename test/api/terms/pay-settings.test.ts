import { PRESETS } from '@attendance/domain/pay';
import { expect, it } from 'vitest';
import { serverForFile } from '../../support/server-for-file';
import { openWorkplace } from '../../support/workplace';

const server = await serverForFile();

it('lists presets that are saved and read back as they are', async () => {
  const { manager } = await openWorkplace(server);
  const { items } = await manager.call('listPayPresets');
  expect(Object.fromEntries(items.map(({ id, payRules }) => [id, payRules]))).toEqual(PRESETS);
  for (const { payRules } of items)
    expect(await manager.call('setPayRules', { body: payRules })).toMatchObject(payRules);
});

const NIGHT = { name: 'Night', percent: '25' };
const MEAL = { overMinutes: 300, byMinutes: 300 };

it.each([
  ['percent_or_amount', { premiums: [{ name: 'Night' }] }],
  ['percent_or_amount', { premiums: [{ ...NIGHT, perHour: '2' }] }],
  ['percent_range', { premiums: [{ ...NIGHT, percent: '25%' }] }],
  ['equal_times', { premiums: [{ ...NIGHT, start: '22:00', end: '22:00' }] }],
  ['premium_name_taken', { premiums: [NIGHT, { ...NIGHT, name: 'night' }] }],
  ['meals_out_of_order', { meals: [MEAL, MEAL] }],
  ['round_up_unused', { rules: [{ kind: 'holiday', mult: '2', roundUpMinutes: 30 }] }],
])('refuses settings with %s', async (reason, settings) => {
  const { manager } = await openWorkplace(server);
  const response = await manager.send('setPayRules', { body: { rules: [], ...settings } });
  expect(await response.json()).toMatchObject({ code: 'invalid_input', errors: [{ reason }] });
});
