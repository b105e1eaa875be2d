import { metresFromDepo, type Workplace } from '../support/workplace';
import type { Stage } from './driver';

/** On Tuesday 17 March, the employee starts by location and ends by QR. The app is left open. */
export async function workToday(
  stage: Stage,
  { employee, currentQr }: Workplace,
  start: string,
  end: string,
) {
  const { clock } = stage.server;
  clock.set(`2026-03-17T${start}:30+03:00`);
  const app = await stage.as(employee);
  await app.standAt(metresFromDepo(40));
  await app.tap('Start with location');
  await app.see(`Shift started at ${start}`);

  clock.set(`2026-03-17T${end}:30+03:00`);
  await app.scan('Scan QR to end', await currentQr());
  await app.see(`Shift ended at ${end}`);
  return app;
}
