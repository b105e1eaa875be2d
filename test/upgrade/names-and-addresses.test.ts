import { expect, it, onTestFinished } from 'vitest';
import { ApiCaller } from '../../dev/api-caller';
import { members } from '../../server/src/db/schema';
import { TUESDAY_MORNING } from '../support/server-for-file';
import { startTestServer } from '../support/test-server';
import { RELEASED_FORMATS, restoreDatabase } from './released-formats';

it('takes the combining dot out of stored addresses, and knows which names managers gave', async () => {
  const [format] = RELEASED_FORMATS;
  const rows = format.rows.map(([table, row]) => [
    table,
    row.email ? { ...row, email: `i\u0307${row.email}` } : row,
  ]);
  const database = await restoreDatabase({ ...format, rows });
  const server = await startTestServer({ databaseUrl: database.url });
  onTestFinished(() => server.close().then(database.drop));
  server.clock.set(TUESDAY_MORNING);

  const { token, answer } = format.answers.find(({ name }) => name === 'listMembers');
  const { items } = await new ApiCaller(server.url, token).call('listMembers');
  const addressesOf = (people) => people.flatMap(({ email }) => email ?? []).sort();
  expect(addressesOf(items)).toEqual(addressesOf(answer.reply.items).map((email) => `i${email}`));

  const stored = await server.db.select().from(members);
  const selfNamed = stored.filter(({ isNamedByManager }) => !isNamedByManager);
  expect(selfNamed.length).toBeGreaterThan(0);
  expect(selfNamed.filter(({ userId, payrollId }) => !userId || payrollId)).toEqual([]);
});
