import { inTransaction } from '../../server/src/db';
import { withTimecard } from '../../server/src/features/shifts';

export async function addShifts(server, { company, employee }, times) {
  const member = { companyId: company.id, memberId: employee.memberId };
  await inTransaction(server.db, (tx) =>
    withTimecard(tx, member, { now: server.clock.now(), since: 0 }, (card) => {
      for (const [startAt, endAt] of times)
        card.add(
          {
            zoneId: null,
            startAt: Date.parse(startAt),
            endAt: Date.parse(endAt),
            startMethod: 'manager',
            endMethod: 'manager',
            flags: [],
          },
          { action: 'added', actor: { kind: 'server', id: null } },
        );
    }),
  );
}
