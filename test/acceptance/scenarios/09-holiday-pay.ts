import { openPaidWorkplace } from '../../support/paid-workplace';
import type { Scenario } from '../driver';
import { workToday } from '../work-today';

export default {
  title: '9. Four hours on a holiday at 100 earn 800.00',
  async run(stage) {
    stage.server.clock.set('2026-03-17T08:00:00+03:00');
    const workplace = await openPaidWorkplace(stage.server);
    const manager = await stage.as(workplace.manager);
    await manager.tap('Setup');
    await manager.tap('Holidays');
    await manager.tap('Add holiday');
    await manager.type('Holiday name', 'Şenlik');
    await manager.type('Date', '17 Mar 2026');
    await manager.tap('Save holiday');
    await manager.see('Şenlik');

    const app = await workToday(stage, workplace, '09:00', '13:00');
    await app.tap('Month');
    await app.see('Owed for 4.00 h of overtime', '₺800.00');
    await app.tap('Tue 17');
    await app.see('On a public holiday', '4 h × ₺100.00 × 2 = ₺800.00');
  },
} satisfies Scenario;
