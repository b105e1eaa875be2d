import { justEnded } from '@attendance/domain/workday';
import { useState } from 'react';
import { useFormat, useStrings } from '#i18n';
import type { WorkInView } from '../../overview/today';
import { strings } from './strings';

export type Direction = 'start' | 'end';

interface DirectionChoice {
  /** Null while it is not known. */
  direction: Direction | null;
  /** Why the person has to be asked. */
  doubt: string | null;
  choose: (direction: Direction) => void;
}

/** A start made by mistake on the way out would run for 16 hours, so any doubt is put to the person. */
export function useDirection(asked: Direction | undefined, work: WorkInView): DirectionChoice {
  const t = useStrings(strings);
  const format = useFormat();
  const { query, today, shifts, openShift, now } = work;
  const [chosen, choose] = useState(asked === 'start' || asked === 'end' ? asked : null);
  // Someone who came to end a shift still means to, if the shift is closed while they aim.
  if (openShift && !chosen) choose('end');
  if (chosen) return { direction: chosen, doubt: null, choose };

  if (!today) return { direction: null, doubt: query.error ? t.shiftUnknown : null, choose };
  const ended = justEnded(shifts, now);
  if (ended && ['auto_exit', 'timeout', 'manager'].includes(ended.endMethod ?? ''))
    return { direction: null, doubt: t.endedForYou(format.time(ended.endAt)), choose };
  return { direction: 'start', doubt: null, choose };
}
