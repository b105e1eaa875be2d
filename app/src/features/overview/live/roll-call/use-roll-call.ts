import type { Reply } from '@attendance/contract';
import { HOUR, type Instant } from '@attendance/domain/calendar';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { draftsOn, useClient, useMembership } from '#runtime';
import { rollOf, type RollEntry } from './roll';

interface RollCall {
  startedAt: Instant;
  roll: RollEntry[];
  safeIds: string[];
}

interface RollCallInView {
  /** Undefined until the first tick. */
  startedAt: Instant | undefined;
  roll: RollEntry[];
  safeIds: ReadonlySet<string>;
  tick: (id: string, isSafe: boolean) => void;
  finish: () => void;
}

/** From when it was last in use. A drill's ticks must not be taken for those of a later fire. */
const KEPT_FOR = 2 * HOUR;

/** The ticks stay on this device, through a reload and with no network. */
export function useRollCall(presence: Reply<'getPresence'> | undefined): RollCallInView {
  const { device, now } = useClient();
  const key = `roll-call:v1 ${useMembership().memberId}`;
  const [call, setCall] = useState(() => draftsOn(device).read(key) as RollCall | undefined);
  const [seen, setSeen] = useState(() => ({ presence, roll: rollOf(presence, call?.roll ?? []) }));
  if (seen.presence !== presence) setSeen({ presence, roll: rollOf(presence, seen.roll) });
  const { roll } = seen;

  useEffect(
    () => draftsOn(device).keep(key, call && { ...call, roll }, KEPT_FOR),
    [device, key, call, roll],
  );

  const tick = useCallback(
    (id: string, isSafe: boolean) =>
      setCall((before = { startedAt: now(), roll: [], safeIds: [] }) => ({
        ...before,
        safeIds: [...before.safeIds.filter((other) => other !== id), ...(isSafe ? [id] : [])],
      })),
    [now],
  );

  function finish(): void {
    setCall(undefined);
    setSeen({ presence, roll: rollOf(presence, []) });
  }

  return {
    startedAt: call?.startedAt,
    roll,
    safeIds: useMemo(() => new Set(call?.safeIds), [call]),
    tick,
    finish,
  };
}
