import { MAX_FORECAST_MEMBER_IDS, type ForecastOfOthers, type Reply } from '@attendance/contract';
import type { DateRange } from '@attendance/domain/calendar';
import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { createStore, type Store } from '#client';
import { useClient, useQuery, type PeoplePage } from '#runtime';
import type { Outbox } from '../edits/outbox';
import { byMember, shareOf, type PersonForecast, type Rota } from './rows';

export interface Repriced {
  people: ReadonlyMap<string, PersonForecast>;
  /** Edited since they were last priced. */
  pending: ReadonlySet<string>;
}

export interface Forecast {
  /** From the reply for the whole week. */
  fetched: ReadonlyMap<string, PersonForecast>;
  /** Those who have been asked for since, on their own. */
  repriced: Store<Repriced>;
  others: ForecastOfOthers | undefined;
}

const NOBODY: Repriced = { people: new Map(), pending: new Set() };

function byPerson(reply: Reply<'getRotaForecast'> | undefined): Map<string, PersonForecast> {
  const warnings = byMember(reply?.warnings ?? []);
  return new Map(
    reply?.rows.map((row) => [row.memberId, { row, warnings: warnings.get(row.memberId) ?? [] }]),
  );
}

function peopleChanged(earlier: Rota, later: Rota): string[] {
  const before = new Map(earlier.members.map((member) => [member.id, shareOf(earlier, member)]));
  return later.members.flatMap((member) =>
    isEqual(before.get(member.id), shareOf(later, member)) ? [] : member.id,
  );
}

/** Each person's cost and warnings. An edit has only its own people priced again, however many the week has. */
export function useForecast(
  week: DateRange & { teamId: string | undefined },
  page: PeoplePage,
  outbox: Outbox,
  rota: Rota | undefined,
): Forecast {
  const { api } = useClient();
  const query = { ...week, ...page };
  const whole = useQuery('getRotaForecast', { query });
  const fetched = useMemo(() => byPerson(whole.data), [whole.data]);
  const scope = JSON.stringify(query);
  // oxlint-disable-next-line react-hooks/exhaustive-deps -- Each week, team and page has its own.
  const repriced = useMemo(() => createStore(NOBODY), [scope]);
  const lastAsked = useRef(new Map<string, object>());

  const reprice = useEffectEvent(async (ids: string[], areEdited: boolean) => {
    const turn = {};
    for (const id of ids) lastAsked.current.set(id, turn);
    function update(
      change: (people: Map<string, PersonForecast>, pending: Set<string>) => void,
    ): void {
      const [people, pending] = [new Map(repriced.get().people), new Set(repriced.get().pending)];
      change(people, pending);
      repriced.set({ people, pending });
    }
    if (areEdited) update((_, pending) => ids.forEach((id) => pending.add(id)));

    const isFew = ids.length <= MAX_FORECAST_MEMBER_IDS;
    const asked = isFew
      ? api.call('getRotaForecast', { query: { ...week, memberIds: ids.join() } })
      : api.refresh('getRotaForecast', { query });
    // Without an answer they stay pending, and are asked for with the whole week.
    const fresh = await asked.then(byPerson, () => undefined);
    const latest = ids.filter((id) => lastAsked.current.get(id) === turn);
    if (!fresh || latest.length === 0) return fresh !== undefined;
    update((people, pending) => {
      for (const id of latest) {
        const forecast = isFew && fresh.get(id);
        pending.delete(id);
        if (forecast) people.set(id, forecast);
        else people.delete(id);
      }
    });
    return true;
  });

  useEffect(() => {
    const asking = lastAsked.current;
    let known = outbox.state.get().saved;
    const stop = outbox.state.subscribe(() => {
      const { saved } = outbox.state.get();
      if (saved === known) return;
      const edited = byMember(
        [...saved].flatMap(([key, day]) => (known.get(key) === day ? [] : day)),
      );
      known = saved;
      if (edited.size > 0) void reprice([...edited.keys()], true);
    });
    return () => {
      stop();
      asking.clear();
    };
  }, [outbox, scope]);

  // A reply for the whole week may have been worked out before an edit, or after someone else's.
  const repriceEdited = useEffectEvent(() => {
    const { people, pending } = repriced.get();
    const ids = [...new Set([...people.keys(), ...pending])];
    if (ids.length > 0 && ids.length <= MAX_FORECAST_MEMBER_IDS) void reprice(ids, false);
    else if (ids.length > 0) repriced.set(NOBODY);
  });
  useEffect(() => whole.cached.subscribe(() => repriceEdited()), [whole.cached]);

  const seen = useRef({ scope, rota });
  const followRota = useEffectEvent(() => {
    const earlier = seen.current.scope === scope ? seen.current.rota : undefined;
    seen.current = { scope, rota };
    if (!rota || !earlier || earlier === rota) return;
    const ids = peopleChanged(earlier, rota);
    if (ids.length > MAX_FORECAST_MEMBER_IDS || !isEqual(earlier.page, rota.page))
      void whole.reload();
    else if (ids.length > 0)
      void reprice(ids, false).then((isPriced) => isPriced || whole.reload());
  });
  useEffect(() => followRota(), [rota, scope]);

  const others = whole.data?.others;
  return useMemo(() => ({ fetched, repriced, others }), [fetched, repriced, others]);
}
