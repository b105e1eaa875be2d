import assert from 'node:assert/strict';
import { openWorkplace } from '../../support/workplace';
import type { Scenario } from '../driver';

export default {
  title: '6. With location denied, a QR start works only where the company allows it',
  async run(stage) {
    const { manager, employee, hire, currentQr } = await openWorkplace(stage.server);
    stage.server.clock.set('2026-03-17T09:00:30+03:00');

    await manager.call('updateCompany', { body: { allowQrWithoutLocation: true } });
    const allowed = await stage.as(employee);
    await allowed.denyLocation();
    await allowed.scan('Scan QR to start', await currentQr());
    await allowed.see('Shift started at 09:00', 'On shift', 'Automatic check-out is off');

    await manager.call('updateCompany', { body: { allowQrWithoutLocation: false } });
    const colleague = await hire('Can Demir');
    const notAllowed = await stage.as(colleague);
    await notAllowed.denyLocation();
    await notAllowed.scan('Scan QR to start', await currentQr());
    await notAllowed.see('Scan to start', 'Location permission is needed');
    assert.deepEqual((await colleague.call('getToday')).shifts, []);
  },
} satisfies Scenario;
