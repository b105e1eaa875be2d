import { untilOffShift } from '../support/until-off-shift';
import { metresFromDepo } from '../support/workplace';
import { launch, setAppState, wakeInBackground } from './app-process';
import { REGION_STATES } from './stand-ins/location-system';
import { visitWorkplace } from './workplace';

async function startShift(permissions = {}) {
  const { phoneOf, callerFor } = await visitWorkplace('new');
  const phone = await phoneOf('employee');
  Object.assign(phone.location, permissions).walkTo(metresFromDepo(40));

  const app = launch(phone);
  await app.tap('Start with location');
  await app.see(/^Shift started at/);
  await app.until(() => expect(phone.location.watchIds.size).toBe(1));

  const employee = callerFor('employee');
  const latestShift = async () => (await employee.call('getToday')).shifts.at(-1);
  return { phone, app, employee, latestShift };
}

/** The app has been killed, and the phone is locked in a pocket. */
function wakeAt(phone, fix, state = REGION_STATES.outside) {
  phone.isLocked = true;
  phone.location.watchIds.clear();
  phone.location.walkTo(fix);
  wakeInBackground(phone);
  return phone.location.reportRegion(state);
}

describe('a geofence that wakes a terminated app', () => {
  it('ends the shift on the server before its task finishes, and leaves nothing watching', async () => {
    const { phone, latestShift } = await startShift();
    await wakeAt(phone, metresFromDepo(600));

    expect(await latestShift()).toMatchObject({
      state: 'closed',
      endMethod: 'auto_exit',
      flags: [],
    });
    expect(phone.location.regions).toEqual([]);
    expect(phone.location.watchIds.size).toBe(0);
  });

  it('leaves the shift open and watched after a false exit, or one that iOS is unsure of', async () => {
    const { phone, latestShift } = await startShift();
    await wakeAt(phone, metresFromDepo(30));
    await wakeAt(phone, metresFromDepo(600), REGION_STATES.unknown);

    expect(await latestShift()).toMatchObject({ state: 'open' });
    expect(phone.location.regions).toHaveLength(1);
    expect(phone.location.watchIds.size).toBe(0);
  });

  it('keeps an exit made offline, says so, and sends it at the next launch', async () => {
    const { phone, employee } = await startShift();
    phone.notifications.permission = 'granted';
    phone.isConnected = false;
    await wakeAt(phone, metresFromDepo(600));
    expect(phone.notifications.shown).toMatchObject([{ title: 'Shift ended' }]);

    phone.isConnected = true;
    launch(phone);
    expect(await untilOffShift(employee)).toMatchObject({ endMethod: 'auto_exit' });
  });
});

it('watches only while the app is open under "while in use"', async () => {
  const { phone, app, latestShift } = await startShift({ background: 'blocked' });
  expect(phone.location.regions).toEqual([]);
  setAppState('background');
  await app.until(() => expect(phone.location.watchIds.size).toBe(0));

  setAppState('active');
  phone.location.walkTo(metresFromDepo(600));
  await app.until(async () =>
    expect(await latestShift()).toMatchObject({ endMethod: 'auto_exit' }),
  );
});

it('stops watching, says so and keeps the shift when permission is withdrawn', async () => {
  const { phone, app, latestShift } = await startShift();
  setAppState('background');
  Object.assign(phone.location, { foreground: 'blocked', background: 'blocked' });
  setAppState('active');

  await app.see('Automatic check-out is off');
  await app.until(() => expect(phone.location.regions).toEqual([]));
  expect(await latestShift()).toMatchObject({ state: 'open' });
});
