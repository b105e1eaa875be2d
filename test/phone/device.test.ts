import { once } from 'node:events';
import { PUSH_CHANNEL_ID } from '@attendance/contract';
import { deviceOn, setAppState } from './app-process';
import { IS_IOS, nativeEvents } from './stand-ins/native-module';
import { Phone } from './stand-ins/phone';

let phone;
beforeEach(() => {
  phone = new Phone();
});

describe('the camera', () => {
  it('tells each permission state apart', async () => {
    const { camera } = deviceOn(phone);
    const states = {
      'not-determined': 'not_asked',
      denied: 'blocked',
      restricted: 'blocked',
      authorized: 'granted',
    };
    for (const [status, access] of Object.entries(states)) {
      phone.camera.status = status;
      expect(await camera.access()).toBe(access);
    }
    phone.camera.devices = { front: { id: 'front' } };
    expect(await camera.access()).toBe('granted');
    phone.camera.devices = {};
    expect(await camera.access()).toBe('unavailable');
  });

  it('calls a first refusal on Android denied', async () => {
    phone.camera.statusAfterPrompt = 'not-determined';
    expect(await deviceOn(phone).camera.requestAccess()).toBe('denied');
  });
});

describe('notifications', () => {
  const channel = IS_IOS ? undefined : PUSH_CHANNEL_ID;

  it('tells each permission state apart, and shows nothing until allowed', async () => {
    const { notifications } = deviceOn(phone);
    expect(await notifications.access()).toBe('not_asked');
    for (const permission of ['denied', 'blocked', 'granted']) {
      phone.notifications.answer = permission;
      expect(await notifications.requestAccess()).toBe(permission);
      expect(await notifications.access()).toBe(permission);
      await notifications.show(permission, 'Body', { path: '/today' });
    }
    expect(phone.notifications.shown).toMatchObject([
      { title: 'granted', data: { path: '/today' }, channel },
    ]);
  });

  it("makes the channel that the server's pushes name when it prompts", async () => {
    expect(await deviceOn(phone).notifications.requestAccess()).toBe('granted');
    expect([...phone.notifications.channels][0]).toBe(channel);
  });

  it('reports a renewed token, and not the echo of asking for one', async () => {
    const { notifications } = deviceOn(phone);
    const onChange = jest.fn();
    notifications.onAddressChange(onChange);
    const echo = once(nativeEvents, 'onDevicePushToken');
    expect(await notifications.address(null)).toEqual({
      platform: process.env.EXPO_OS,
      token: phone.notifications.token,
    });
    await echo;
    expect(onChange).not.toHaveBeenCalled();

    phone.notifications.renewToken();
    expect(onChange).toHaveBeenCalledTimes(1);
  });

  it('has no address in an Android build without Firebase', async () => {
    phone.buildSettings.hasFirebase = false;
    const address = await deviceOn(phone).notifications.address(null);
    expect(address?.platform).toBe(IS_IOS ? 'ios' : undefined);
  });

  it('reports the tap that launched the app once', () => {
    phone.notifications.tap({ path: '/inbox' });
    const { notifications } = deviceOn(phone);
    const onOpen = jest.fn();
    notifications.onOpen(onOpen)();
    notifications.onOpen(onOpen);
    expect(onOpen.mock.calls).toEqual([[{ path: '/inbox' }]]);
  });
});

describe("the server's address", () => {
  it('is the laptop that serves a debug build', () => {
    phone.buildSettings.apiUrl = '';
    phone.scriptUrl = 'http://laptop.invalid:8081/index.bundle?dev=true';
    expect(deviceOn(phone).apiUrl).toBe('http://laptop.invalid:3000');
  });

  it('is never guessed in a release', () => {
    phone.buildSettings.apiUrl = '';
    expect(() => deviceOn(phone)).toThrow('API_URL');
  });
});

it('hands the share sheet a real file, and keeps only the latest', async () => {
  const shared = [];
  phone.nativeModules.ExpoSharing = {
    shareAsync: async (uri, { mimeType }) => shared.push({ uri, mimeType }),
  };
  const { files } = deviceOn(phone);
  const bytes = Uint8Array.of(0xef, 0xbb, 0xbf, 0x41);
  for (const name of ['february.csv', 'march.csv'])
    await files.share({ name, mediaType: 'text/csv; charset=utf-8', bytes });

  const { File } = require('expo-file-system');
  const [february, march] = shared.map(({ uri }) => new File(uri));
  expect([february.exists, march.name, shared[1].mimeType]).toEqual([
    false,
    'march.csv',
    'text/csv',
  ]);
  expect([...(await march.bytes())]).toEqual([...bytes]);
});

it('erases shared and picked files when their user signs out', async () => {
  const shared = [];
  phone.nativeModules.ExpoSharing = { shareAsync: async (uri) => shared.push(uri) };
  const device = deviceOn(phone);
  const { Directory, File, Paths } = require('expo-file-system');
  const { ready, session } = require('../../app/src/client').createClient(device);
  await ready;
  await session.replace({ kind: 'user', userId: 'meral', token: 'hers' });
  await device.files.share({ name: 'march.csv', mediaType: 'text/csv', bytes: Uint8Array.of(1) });
  new Directory(Paths.cache, 'DocumentPicker').create();
  const copies = [new File(Paths.cache, 'DocumentPicker', 'staff.csv'), new File(shared[0])];
  copies[0].create();
  expect(copies.map(({ exists }) => exists)).toEqual([true, true]);

  await session.replace(null);
  expect(copies.map(({ exists }) => exists)).toEqual([false, false]);
});

it('gives a lock to one holder at a time, also after one fails', async () => {
  const { storage } = deviceOn(phone);
  const steps = [];
  const first = storage.exclusively('queue', async () => {
    await new Promise(setImmediate);
    steps.push('first');
    throw new Error('Disk full');
  });
  await storage.exclusively('queue', async () => steps.push('second'));
  await expect(first).rejects.toThrow('Disk full');
  expect(steps).toEqual(['first', 'second']);
});

it("follows the network, and stays in the foreground under a system's prompt", () => {
  const { online, foreground } = deviceOn(phone);
  setAppState('inactive');
  expect([online.get(), foreground.get()]).toEqual([true, true]);
  phone.setConnected(false);
  setAppState('background');
  expect([online.get(), foreground.get()]).toEqual([false, false]);
});
