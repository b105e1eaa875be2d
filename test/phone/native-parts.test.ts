import { metresFromDepo } from '../support/workplace';
import { launch } from './app-process';
import { visitWorkplace } from './workplace';

it('scans a code with the torch on, starts one shift and lets go of the camera', async () => {
  const { phoneOf, callerFor } = await visitWorkplace('new');
  const phone = await phoneOf('employee');
  phone.location.walkTo(metresFromDepo(40));
  const app = launch(phone);
  await app.tap('Scan QR to start');

  const opening = await app.propsOf('CameraView');
  expect(opening.torchMode).toBeUndefined();
  opening.onStarted();
  await app.tap(/torch|light/i);
  await app.until(async () => expect((await app.propsOf('CameraView')).torchMode).toBe('on'));

  const { payload } = await callerFor('manager').call('getCurrentQr');
  const view = await app.propsOf('CameraView');
  phone.camera.show(view, undefined, payload);
  phone.camera.show(view, payload);
  await app.see(/^Shift started at/);
  expect((await callerFor('employee').call('getToday')).shifts).toMatchObject([
    { startMethod: 'qr' },
  ]);
  expect(app.views('CameraView')).toHaveLength(0);
});

it('opens the screen of a tapped notification, also when the tap launched the app', async () => {
  const { phoneOf } = await visitWorkplace('busy');
  const phone = await phoneOf('manager');
  phone.notifications.tap({ path: '/review' });
  const app = launch(phone);
  await app.screen.findByRole('heading', { name: 'Review' });

  phone.notifications.tap({ path: '/inbox' });
  await app.screen.findByRole('heading', { name: 'Inbox' });
});

it('places a zone where the map is tapped', async () => {
  const { phoneOf } = await visitWorkplace('busy');
  const app = launch(await phoneOf('manager'));
  await app.screen.findAllByRole('heading');
  app.openLink('setup/zone');

  (await app.propsOf('MapView')).onPress({ nativeEvent: { lngLat: [29.05, 40.99] } });
  await app.until(async () =>
    expect((await app.propsOf('MapSource')).data.features.at(-1).geometry).toEqual({
      type: 'Point',
      coordinates: [29.05, 40.99],
    }),
  );
});
