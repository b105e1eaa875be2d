import { DEPO, metresFromDepo } from '../support/workplace';
import { deviceOn, setAppState } from './app-process';
import { IS_IOS } from './stand-ins/native-module';
import { Phone } from './stand-ins/phone';

function locationWith(state) {
  const phone = new Phone();
  return { system: Object.assign(phone.location, state), location: deviceOn(phone).location };
}

it.each([
  ['not_asked', { foreground: 'not_asked', background: 'not_asked' }],
  ['denied', { foreground: 'denied', background: 'not_asked' }],
  ['blocked', { foreground: 'blocked', background: 'blocked' }],
  ['services_off', { servicesOn: false }],
  ['approximate', { precise: false }],
  ['while_in_use', { background: 'not_asked' }],
  ['always', {}],
])('reports %s without a prompt', async (access, state) => {
  const { location, system } = locationWith(state);
  expect(await location.access()).toBe(access);
  expect(system.prompts).toEqual([]);
});

it.each([
  ['foreground', 'granted', ['foreground'], 'while_in_use'],
  ['background', 'granted', ['foreground', 'background'], 'always'],
  ['background', 'blocked', ['foreground'], 'blocked'],
])(
  'asked for the %s and first answered %s, prompts for %j',
  async (reach, answer, prompts, access) => {
    const { location, system } = locationWith({ foreground: 'not_asked', background: 'not_asked' });
    system.answers.foreground = answer;
    expect(await location.requestAccess(reach)).toBe(access);
    expect(system.prompts).toEqual(prompts);
  },
);

describe('a fresh fix', () => {
  it('is the first sharp one, with the mark of a mock', async () => {
    const sharp = { ...metresFromDepo(20, 8), mocked: true };
    const { location } = locationWith({
      fixes: [metresFromDepo(0, -1), metresFromDepo(900, 1500), sharp],
    });
    expect(await location.freshFix(60_000)).toEqual(sharp);
  });

  it('is the best so far when time runs out', async () => {
    const { location } = locationWith({
      fixes: [metresFromDepo(50, 300), metresFromDepo(900, 1500)],
    });
    expect(await location.freshFix(500)).toEqual(metresFromDepo(50, 300));
  });

  it('is never the position that iOS had cached, and needs no right clock on Android', async () => {
    const [first, second] = [metresFromDepo(10), metresFromDepo(700)];
    const { location } = locationWith({
      fixes: [{ ...first, ageMs: 600_000 }, ...(IS_IOS ? [second] : [])],
    });
    expect(await location.freshFix(60_000)).toEqual(IS_IOS ? second : first);
  });

  it.each([{ fixes: [] }, { foreground: 'blocked' }])(
    'is null, with the receiver off, given %j',
    async (state) => {
      const { location, system } = locationWith(state);
      expect(await location.freshFix(10)).toBeNull();
      await new Promise(setImmediate);
      expect(system.watchIds.size).toBe(0);
    },
  );
});

it.each([
  [50, 100],
  [150, 150],
])('fences a zone of %i m at %i m', async (radiusM, radius) => {
  const { location, system } = locationWith({});
  expect(await location.watch({ ...DEPO, id: 'depo', radiusM })).toBe('background');
  expect(system.regions).toMatchObject([{ radius }]);
});

it('sets a fence again on coming into view, on Android alone', async () => {
  const { location, system } = locationWith({});
  await location.watch({ ...DEPO, id: 'depo' });
  setAppState('background');
  system.tasks.clear();
  setAppState('active');
  await new Promise((resolve) => setTimeout(resolve));
  expect(system.regions).toHaveLength(IS_IOS ? 0 : 1);
});

it('can be stopped with no watch and no permission', async () => {
  const { location } = locationWith({ foreground: 'blocked', background: 'blocked' });
  await expect(location.stopWatching()).resolves.toBeUndefined();
});

it("gives the system's last fix only while it is recent, whichever way the clock is wrong", async () => {
  const phone = new Phone();
  const { location } = deviceOn(phone);
  const found = [];
  for (const ageMs of [100_000, 130_000, -130_000]) {
    phone.location.lastFix = { lat: 41, lng: 29, accuracy: 30, ageMs };
    found.push(await location.lastFix(120_000));
  }
  expect(found).toEqual([{ lat: 41, lng: 29, accuracy: 30 }, null, null]);
});
