import { insertAll, inTransaction, presencePings } from '#db';
import type { MemberKey } from '../../../callers';
import type { UseCase } from '../../../feature';
import { batched } from '../../../pacing/batched';
import { Refusal } from '../../../refusal';
import { oncePerServer, type Services } from '../../../services';
import { withTimecards } from '../shifts';
import { untilFree } from './until-free';

interface Ping extends MemberKey {
  insideZone: boolean;
}

type PingOutcome = 'recorded' | 'not_on_shift' | 'consent_required';

const recordTogether = oncePerServer((services: Services) =>
  batched<Ping, PingOutcome>((pings) => recordPings(services, pings)),
);

export const pingPresence: UseCase<'pingPresence'> = async (services, { caller, body }) => {
  const ping = { companyId: caller.companyId, memberId: caller.memberId, ...body };
  const outcome = await untilFree(() => recordTogether(services)(ping));
  if (outcome !== 'recorded') throw new Refusal(outcome);
};

/** Under the members' locks, so that no ping is written after its shift has closed. */
function recordPings({ db, clock }: Services, pings: Ping[]): Promise<(PingOutcome | undefined)[]> {
  const now = clock();
  return inTransaction(db, (tx) =>
    withTimecards(tx, pings, { now, since: now, skipBusy: true }, async (cards) => {
      const rows: (typeof presencePings.$inferInsert)[] = [];
      const outcomes = pings.map(({ companyId, memberId, insideZone }): PingOutcome | undefined => {
        const card = cards.find(({ member }) => member.memberId === memberId);
        if (!card) return undefined;
        if (!card.openShift) return 'not_on_shift';
        if (!card.member.locationConsent) return 'consent_required';
        rows.push({ companyId, shiftId: card.openShift.id, insideZone, at: now });
        return 'recorded';
      });
      await insertAll(tx, presencePings, rows, [presencePings.insideZone, presencePings.at]);
      return outcomes;
    }),
  );
}
