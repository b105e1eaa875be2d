import { DAY } from '@attendance/domain/calendar';
import { useContext, useEffect, useMemo, useState } from 'react';
import { useDevice } from './app-context';
import { draftsOn } from './drafts';
import { MeContext } from './use-me';

interface DraftSlot<Value> {
  /** What was kept when the screen opened. */
  restored: Value | undefined;
  keep: (value: Value | undefined) => void;
}

/** With no name, nothing is kept. */
export function useDraftSlot<Value>(name: string | undefined, forMs = DAY): DraftSlot<Value> {
  const device = useDevice();
  const memberId = useContext(MeContext)?.membership?.id;
  const slot = useMemo((): DraftSlot<Value> => {
    if (!name) return { restored: undefined, keep: () => undefined };
    const drafts = draftsOn(device);
    const key = `${name} ${memberId ?? ''}`;
    return {
      restored: drafts.read(key) as Value | undefined,
      keep: (value) => drafts.keep(key, value, forMs),
    };
  }, [device, name, memberId, forMs]);
  // A reload runs no clean-up, so only leaving the screen erases it.
  useEffect(() => () => slot.keep(undefined), [slot]);
  return slot;
}

/**
 * State, as JSON, that outlives a reload. Others may use the device, so it is erased when its
 * screen is left, when anyone signs in or out, and `forMs` after it was set.
 */
export function useDraft<Value>(
  name: string,
  forMs?: number,
): [Value | undefined, (value: Value | undefined) => void] {
  const { restored, keep } = useDraftSlot<Value>(name, forMs);
  const [value, setValue] = useState(restored);
  return [
    value,
    (next) => {
      keep(next);
      setValue(next);
    },
  ];
}
