import assert from 'node:assert/strict';
import { DEPO, metresFromDepo, openWorkplace } from '../../support/workplace';
import type { Scenario } from '../driver';

export default {
  title: '3. A manager adds a 100 m zone, and a start from 300 m away is refused',
  async run(stage) {
    const { manager, employee, zone } = await openWorkplace(stage.server);
    await manager.call('archiveZone', { params: { id: zone.id } });

    const desk = await stage.as(manager);
    await desk.tap('Setup');
    await desk.tap('Zones');
    await desk.tap('Add zone');
    await desk.type('Zone name', 'Depo');
    await desk.type('Latitude, longitude', `${DEPO.lat}, ${DEPO.lng}`);
    await desk.type('Radius in metres', '100');
    await desk.tap('Save zone');
    await desk.dontSee('Save zone');
    assert.equal((await manager.call('listZones')).items[0]?.radiusM, 100);

    const app = await stage.as(employee);
    await app.standAt(metresFromDepo(300));
    await app.tap('Start with location');
    await app.see('Not inside a work zone', 'Not on shift');
    assert.deepEqual((await employee.call('getToday')).shifts, []);
  },
} satisfies Scenario;
