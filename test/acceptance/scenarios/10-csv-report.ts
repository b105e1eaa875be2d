import assert from 'node:assert/strict';
import { openPaidWorkplace } from '../../support/paid-workplace';
import type { Scenario } from '../driver';

export default {
  title: '10. Share CSV gives a file with the six columns and a row for each employee',
  async run(stage) {
    stage.server.clock.set('2026-03-17T09:00:00+03:00');
    const { manager, hire, addShift } = await openPaidWorkplace(stage.server);
    await hire('Can Demir');
    await addShift('03-16T09:00', '03-16T18:30');

    const app = await stage.as(manager);
    await app.tap('Reports');
    await app.see('Ayşe', 'Can Demir', '₺225.00');
    const { bytes } = await app.takeFile('Share CSV');
    assert.deepEqual(new TextDecoder().decode(bytes).trimEnd().split('\r\n'), [
      'employee,month,worked_hours,overtime_hours,pay,currency',
      'Ayşe,2026-03,9.50,1.50,225.00,TRY',
      'Can Demir,2026-03,0.00,0.00,0.00,TRY',
    ]);
  },
} satisfies Scenario;
