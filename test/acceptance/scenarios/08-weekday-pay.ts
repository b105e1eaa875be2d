import { openWorkplace } from '../../support/workplace';
import type { Scenario } from '../driver';
import { workToday } from '../work-today';

export default {
  title: '8. Working 09:00–19:00 on a nine-to-five weekday at 100 earns 2.00 h and 300.00',
  async run(stage) {
    stage.server.clock.set('2026-03-17T08:00:00+03:00');
    const workplace = await openWorkplace(stage.server);
    const manager = await stage.as(workplace.manager);
    await manager.tap('Setup');
    await manager.tap('Working hours');
    await manager.see('09:00–17:00');
    await manager.tap('Save hours');
    await manager.tap('Team');
    await manager.tap('1 person has no hourly rate');
    await manager.type('Hourly rate: Ayşe', '100');
    await manager.tap('Save rates');
    await manager.see(/₺100\.00/);

    const app = await workToday(stage, workplace, '09:00', '19:00');
    await app.tap('Month');
    await app.see('Owed for 2.00 h of overtime', '₺300.00');
    await app.tap('Tue 17');
    await app.see('2 h × ₺100.00 × 1.5 = ₺300.00');
  },
} satisfies Scenario;
