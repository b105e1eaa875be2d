import { weekOfHours } from '../../support/working-hours';
import { metresFromDepo, openWorkplace } from '../../support/workplace';
import type { Scenario } from '../driver';

export default {
  title: '4. A start inside the zone shows its time on Today, and the employee on Live',
  async run(stage) {
    const { manager, employee } = await openWorkplace(stage.server);
    await manager.call('setSchedule', { body: { days: weekOfHours() } });
    await employee.call('updateMe', { body: { locationConsent: false } });
    stage.server.clock.set('2026-03-17T09:04:30+03:00');

    const app = await stage.as(employee);
    await app.standAt(metresFromDepo(40));
    await app.tap('Turn on location');
    await app.tap('I agree');
    await app.tap('Start with location');
    await app.see('Shift started at 09:04', 'On shift · Depo', 'Expected 09:00', 'Started 09:04');

    const live = await stage.as(manager);
    await live.see('Depo', 'Ayşe', /^Since 09:04/);
  },
} satisfies Scenario;
