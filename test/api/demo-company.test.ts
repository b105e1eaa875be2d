import { expect, it, onTestFinished, vi } from 'vitest';
import { ensureDemoCompany } from '../../dev/demo/ensure-demo-company';
import { DEMO_EMPLOYEE, DEMO_MANAGER } from '../../dev/demo/staff';
import { serverForFile } from '../support/server-for-file';

const server = await serverForFile();

it('fills every list, even on a Sunday night when the clocks go back', async () => {
  server.clock.set('2026-11-01T03:00:00-05:00');
  const progress = vi.spyOn(console, 'log').mockReturnValue();
  onTestFinished(() => progress.mockRestore());
  await ensureDemoCompany(server.services, 'America/New_York');
  const manager = await server.nobody.signIn(server.mailbox, DEMO_MANAGER.email);
  const employee = await server.nobody.signIn(server.mailbox, DEMO_EMPLOYEE.email);

  const lists = [
    [manager, ['getReview', 'listPatterns', 'listDisplays', 'listIssues', 'listAlerts']],
    [employee, ['listRequests', 'listAnnouncements', 'listIssues', 'listAlerts']],
  ] as const;
  for (const [person, names] of lists)
    for (const name of names) expect((await person.call(name)).items, name).not.toEqual([]);
  const { zones } = await manager.call('getPresence');
  expect(zones.flatMap(({ members }) => members)).toHaveLength(1);
  const { rows } = await manager.call('getReport', { query: { month: '2026-10' } });
  expect(rows.filter(({ workedMinutes }) => workedMinutes > 0)).toHaveLength(10);
  const roles = (await manager.call('listMembers')).items.map(({ role }) => role);
  expect(new Set(roles)).toEqual(new Set(['manager', 'employee', 'supervisor', 'accountant']));
}, 180_000);
