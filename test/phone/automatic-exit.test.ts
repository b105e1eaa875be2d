import { metresFromDepo } from '../support/workplace';
import { launch, setAppState, wakeInBackground } from './app-process';
import { REGION_STATES } from './stand-ins/location-system';
import { IS_IOS } from './stand-ins/native-module';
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
    await wakeAt(phone, metresFromDepo(30), REGION_STATES.inside);
    await wakeAt(phone, metresFromDepo(600));

    expect(phone.location.timesFenced).toBe(1);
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

  it('keeps an exit made offline, says so, and sends it from a background task', async () => {
    const { phone, latestShift } = await startShift();
    const { notifications, location } = phone;
    notifications.permission = 'granted';
    phone.isConnected = false;
    await wakeAt(phone, metresFromDepo(600));
    expect(notifications.shown).toMatchObject([{ title: 'Shift ended' }]);
    wakeInBackground(phone);
    await location.runTask('send-punches');
    const hoursAhead = ({ at }) => Math.round((at - Date.now()) / 3_600_000);
    expect([...notifications.scheduled.values()].map(hoursAhead)).toEqual([2, 5]);
    expect([...location.tasks.keys()]).toEqual(['send-punches']);

    phone.isConnected = true;
    wakeInBackground(phone);
    await location.runTask('send-punches');
    expect(await latestShift()).toMatchObject({ endMethod: 'auto_exit' });
    expect([notifications.scheduled.size, location.tasks.size]).toEqual([0, 0]);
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

it('shows in Check this phone what would keep a shift from ending, and sees it mended', async () => {
  const { phone, app } = await startShift();
  await phone.location.reportRegion(REGION_STATES.inside);
  phone.battery = { isSavingPower: true, isAppOptimised: true };
  phone.location.precise = false;
  setAppState('background');
  setAppState('active');
  app.openLink('settings/check');
  for (const finding of [
    'Power saving is on',
    'Precise location is needed',
    /^Last zone signal: inside/,
  ])
    await app.see(finding);
  expect(app.screen.queryAllByText(/limits this app's battery/)).toHaveLength(IS_IOS ? 0 : 1);

  setAppState('background');
  phone.battery = { isSavingPower: false, isAppOptimised: false };
  phone.location.precise = true;
  setAppState('active');
  for (const finding of ['No battery limit was found', 'Precise location is on'])
    await app.see(finding);
  await app.tap('Turn on notifications');
  await app.tap('Send a test');
  await app.see('The test was sent');
});
