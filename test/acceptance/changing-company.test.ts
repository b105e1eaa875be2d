import { expect, it } from 'vitest';
import { metresFromDepo, openWorkplace } from '../support/workplace';
import { stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();

it('tells someone that they were removed, and shows the punch that this left behind', async () => {
  const { manager, employee } = await openWorkplace(stage.server);
  const next = await openWorkplace(stage.server, {
    name: 'Bäckerei',
    timeZone: 'Europe/Berlin',
    currency: 'EUR',
  });
  const app = await stage.as(employee);
  await app.standAt(metresFromDepo(20));
  await app.see('Start with location');
  await app.setOffline(true);
  await app.tap('Start with location');
  await app.see(/is waiting$/);
  await manager.call('updateMember', {
    params: { id: employee.memberId },
    body: { status: 'removed' },
  });
  await app.setOffline(false);
  await app.see(
    'A manager removed you from Atölye',
    'Not counted at Atölye',
    /Start at 17 Mar, 09:0/,
  );
  await app.expectAccessible();

  await app.tap('Join with invite code');
  await app.type('Invite code', (await next.manager.call('getInvite')).code);
  await app.tap('Join');
  await app.see('Start with location', 'Not counted at Atölye', /Start at 17 Mar, 09:0/);
  await app.dontSee('Ask for a correction');
  await app.tap('Dismiss');
  await app.tap('Erase');
  await app.dontSee('Not counted at Atölye');
  expect((await employee.call('getToday')).shifts).toEqual([]);
});
