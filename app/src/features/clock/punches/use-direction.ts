import { useState } from 'react';
import { useStrings } from '#i18n';
import { useWhen } from '#runtime';
import type { WorkInView } from '../../overview/today';
import { looseEndStrings } from '../loose-ends';
import { strings } from './strings';

export type Direction = 'start' | 'end';

interface DirectionChoice {
  /** Null while it is not known. */
  direction: Direction | null;
  /** Why the person has to be asked. */
  doubt: string | null;
  choose: (direction: Direction) => void;
}

/** A scan taken the wrong way pays for a night or loses a day, so any doubt is put to the person. */
export function useDirection(asked: Direction | undefined, work: WorkInView): DirectionChoice {
  const t = useStrings(strings);
  const { doubts } = useStrings(looseEndStrings);
  const when = useWhen();
  const { query, today, openShift, doubt } = work;
  const [chosen, choose] = useState(asked === 'start' || asked === 'end' ? asked : null);
  // Someone who came to end a shift still means to, if the shift is closed while they aim.
  if (openShift && !doubt && !chosen) choose('end');
  if (chosen) return { direction: chosen, doubt: null, choose };

  if (!today) return { direction: null, doubt: query.error ? t.shiftUnknown : null, choose };
  if (doubt) return { direction: null, doubt: doubts[doubt.kind](when(doubt.since)), choose };
  return { direction: 'start', doubt: null, choose };
}
