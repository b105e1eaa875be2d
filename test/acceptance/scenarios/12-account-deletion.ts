import assert from 'node:assert/strict';
import { addShiftOn, reportRows } from '../../support/staff';
import { openWorkplace } from '../../support/workplace';
import { signIn, type Scenario } from '../driver';

export default {
  title: '12. After deleting an account, sign-in fails and the report keeps its totals',
  async run(stage) {
    const { manager, employee } = await openWorkplace(stage.server);
    await manager.call('setRate', {
      params: { id: employee.memberId },
      body: { hourlyRate: '100' },
    });
    await addShiftOn(manager, employee.memberId, '2026-03-15');
    assert.deepEqual(await reportRows(manager), [['Ayşe', 240, '800.00']]);

    let app = await stage.as(employee);
    await app.tap('Settings');
    await app.tap('Delete account');
    await app.see('What is erased');
    await app.tap('Delete account');
    await app.tap('Delete for good');
    await app.see('Send code', 'Your account has been deleted');
    await signIn(app, stage.server, employee.email);
    await app.see('No account has this address');

    app = await stage.as(manager);
    await app.tap('Reports');
    await app.see('Former employee', '₺800.00');
    await app.dontSee('Ayşe');
    assert.deepEqual(await reportRows(manager), [['Former employee', 240, '800.00']]);
  },
} satisfies Scenario;
