import { metresFromDepo, openWorkplace } from '../../support/workplace';
import type { Scenario } from '../driver';

export default {
  title: '5. A dynamic code that is 3 minutes old is refused, and the current one is accepted',
  async run(stage) {
    const { employee, currentQr } = await openWorkplace(stage.server);
    stage.server.clock.set('2026-03-17T09:00:20+03:00');
    const oldCode = await currentQr();
    stage.server.clock.set('2026-03-17T09:03:20+03:00');

    const app = await stage.as(employee);
    await app.standAt(metresFromDepo(40));
    await app.scan('Scan QR to start', oldCode);
    await app.see('Start at 09:03 was refused', /^That code has expired/, 'Not on shift');

    await app.scan('Scan QR to start', await currentQr());
    await app.see('Shift started at 09:03', 'On shift · Depo');
  },
} satisfies Scenario;
