import { expect, it } from 'vitest';
import { amountOf, PRESET_NAMES, PRESETS } from '../pay';
import { settingsInUse } from './pay-setting';
import { workedExampleOf } from './worked-example';

it.each(PRESET_NAMES)(
  'has a paid example for each setting of %s, whichever day starts the week',
  (name) => {
    for (let weekStart = 0; weekStart < 7; weekStart++) {
      const policy = { ...PRESETS[name], weekStart };
      const lacking = settingsInUse(policy).filter(
        (setting) => !workedExampleOf(policy, setting)?.lines.length,
      );
      expect(lacking, `from weekday ${weekStart}`).toEqual([]);
    }
  },
);

it.each([
  ['standard', { key: 'rules', index: 3 }, ['800.00', '300.00']],
  ['turkiye', { key: 'rules', index: 0 }, ['1125.00']],
  ['turkiye', { key: 'rules', index: 3 }, ['750.00', '300.00']],
  ['turkiye', { key: 'rules', index: 5 }, ['900.00', '175.00', '50.00']],
  ['turkiye', { key: 'partMonth' }, ['19000.00']],
  ['california', { key: 'meals', index: 1 }, ['100.00']],
  ['germany', { key: 'premiums', index: 0 }, ['300.00', '50.00']],
  ['germany', { key: 'minimumBreaks', index: 0 }, ['650.00']],
] as const)('works out %s %j', (name, setting, amounts) => {
  expect(workedExampleOf(PRESETS[name], setting)?.lines.map(amountOf)).toEqual(amounts);
});

it('has none for a rule that never applies', () => {
  const rules = [
    { kind: 'daily', mult: '1.5', afterMinutes: 480 },
    { kind: 'daily', mult: '2', afterMinutes: 1440 },
  ] as const;
  expect(
    workedExampleOf({ ...PRESETS.standard, rules: [...rules] }, { key: 'rules', index: 1 }),
  ).toBeNull();
});
