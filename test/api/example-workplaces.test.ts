import { expect, it } from 'vitest';
import { DEMO_DOMAIN } from '../../dev/demo/staff';
import { EXAMPLE_WORKPLACES } from '../../dev/workplaces';
import { ensureWorkplace } from '../../dev/workplaces/ensure-workplace';
import { serverForFile } from '../support/server-for-file';

const server = await serverForFile();

it.each([
  ['Turkish factory', '213000.00', 1],
  ['Californian café', '3856.69', 0],
  ['German warehouse', '12693.75', 0],
])(
  'makes the %s once, with nothing to review from after its period',
  async (name, gross, noShows) => {
    server.clock.set('2027-01-08T12:00:00Z');
    const workplace = EXAMPLE_WORKPLACES[name];
    const userId = await ensureWorkplace(server.services, workplace);
    const manager = await server.nobody.signIn(
      server.mailbox,
      `${workplace.preset}@${DEMO_DOMAIN}`,
    );
    const { company } = await manager.call('getMe');
    await ensureWorkplace(server.services, workplace);

    expect(await manager.call('getMe')).toMatchObject({
      id: userId,
      company: { id: company.id, ...workplace.company },
    });
    expect(await manager.call('getReport', { query: workplace.period })).toMatchObject({ gross });
    expect(
      await manager.call('getUnsettled', { query: { ...workplace.period, to: '2027-01-07' } }),
    ).toMatchObject({ noShows, shiftsToReview: 0 });
  },
  60_000,
);
