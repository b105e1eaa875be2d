import { expect, it } from 'vitest';
import { metresBetween } from '@attendance/domain/zones';
import { locationStart } from '../support/punches';
import { DEPO, metresFromDepo, openWorkplace } from '../support/workplace';
import { stageForFile } from './browser/stage-for-file';

const MAP_STYLE = 'http://127.0.0.1/map-style.json';
const stage = await stageForFile({ services: { mapStyleUrl: MAP_STYLE } });

async function openZones({ mapLoads }) {
  const { manager } = await openWorkplace(stage.server);
  const app = await stage.as(manager);
  await app.page.route(MAP_STYLE, (route) =>
    mapLoads ? route.fulfill({ json: { version: 8, sources: {}, layers: [] } }) : route.abort(),
  );
  await app.tap('Setup');
  await app.see('1 zone');
  await app.expectAccessible();
  await app.tap('Zones');
  return { app, manager, zones: async () => (await manager.call('listZones')).items };
}

it('places a zone by a tap on the map, and then by where the manager stands', async () => {
  const { app, zones } = await openZones({ mapLoads: true });
  await app.tap('Add zone');
  await app.page.getByLabel('Zoom in').waitFor();
  await app.see('Tap the map to place the zone');
  await app.page.getByLabel('Map. Tap to place the zone.').click();
  await app.type('Zone name', 'Ofis');
  await app.expectAccessible();
  await app.tap('Save zone');
  await app.see('Ofis');
  await app.expectAccessible();
  expect(metresBetween((await zones())[1], DEPO)).toBeLessThan(10);

  await app.standAt(metresFromDepo(500));
  await app.tap('Ofis');
  await app.tap('Use my position');
  await expect
    .poll(() => app.page.getByLabel('Latitude, longitude').inputValue())
    .toBe('41.012697, 28.9784');
});

it('takes typed coordinates when the map fails, and asks before losing text or a zone', async () => {
  const { app, zones } = await openZones({ mapLoads: false });
  await app.tap('Add zone');
  await app.see("The map couldn't load");
  await app.dontSee(/Tap the map/);
  await app.type('Latitude, longitude', '39,9334 32,8597');
  await app.type('Radius in metres', '20');
  await app.tap('Save zone');
  await app.see('Fill this in.', 'Use 50 or more.');

  await app.tap('Back');
  await app.see('Leave without saving?');
  await app.expectAccessible();
  await app.tap('Cancel');
  await app.type('Zone name', 'Ankara');
  await app.type('Radius in metres', '150');
  await app.tap('Save zone');

  await app.tap('Depo');
  await app.tap('Delete zone');
  await app.see('Delete Depo?', 'Nobody is on shift here, and no door display uses it.');
  await app.tap('Delete zone');
  await app.see('150 m radius');
  await app.dontSee('Depo');
  expect(await zones()).toMatchObject([
    { name: 'Ankara', lat: 39.9334, lng: 32.8597, radiusM: 150 },
  ]);
});

it("replaces a cached zone in its form by a colleague's change, but never over typed text", async () => {
  const { app, zones, manager } = await openZones({ mapLoads: false });
  const [{ id }] = await zones();
  const radius = () => app.page.getByLabel('Radius in metres').inputValue();
  const change = (details) =>
    manager.call('updateZone', { params: { id }, body: { ...DEPO, ...details } });
  await app.see('100 m radius');

  await change({ radiusM: 250 });
  await app.open(`/setup/zone/${id}`);
  await expect.poll(radius).toBe('250');

  await app.type('Radius in metres', '300');
  await change({ name: 'Ambar' });
  await app.refetch('/zones');
  await app.tap('Delete zone');
  await app.see('Delete Ambar?');
  expect(await radius()).toBe('300');

  await app.tap('Delete zone');
  await app.see('No zones yet');
});

it('keeps the form still when the map fails late', async () => {
  const { app } = await openZones({ mapLoads: false });
  const asked = new Promise((resolve) => void app.page.route(MAP_STYLE, resolve));
  await app.tap('Add zone');
  const style = await asked;
  const place = () => app.page.getByLabel('Zone name').boundingBox();
  const before = await place();

  await style.abort();
  await app.see("The map couldn't load");
  expect(await place()).toEqual(before);
});

it('stays offline when a reply arrives just after the network has gone', async () => {
  const { app, zones, manager } = await openZones({ mapLoads: false });
  await app.see('100 m radius');
  const [{ id }] = await zones();
  await manager.call('updateZone', { params: { id }, body: { ...DEPO, radiusM: 250 } });
  const asked = new Promise((resolve) => void app.page.route('/zones', resolve));
  await app.page.reload();
  const route = await asked;
  const response = await route.fetch();
  await app.see('Add zone');

  await app.setOffline(true);
  await app.see(/^Offline\./);
  await route.fulfill({ response });
  await app.see('250 m radius');
  expect(await app.page.getByText(/^Offline\./).count()).toBe(1);
});

it('says who and what depends on a zone before it is deleted', async () => {
  const { manager, employee, zone } = await openWorkplace(stage.server);
  await employee.call('startShift', locationStart(stage.server));
  await manager.call('addDisplay', { body: { name: 'Back door', zoneId: zone.id } });
  const app = await stage.as(manager);
  await app.page.route(MAP_STYLE, (route) => route.abort());
  await app.open(`/setup/zone/${zone.id}`);
  await app.tap('Delete zone');
  await app.see(
    'On shift here now: Ayşe',
    'Door displays here: Back door',
    'This is your only zone',
  );
  await app.expectAccessible();
});
