import isEqual from 'fast-deep-equal';
import { useState, type ReactNode } from 'react';
import { commonStrings, useStrings } from '../i18n';
import { Notice } from '../ui';

/** A stored record as a form shows it. */
export interface SeenRecord {
  revision: number;
  /** A line for each thing that someone else could change. */
  lines: readonly string[];
}

export interface Conflict {
  was: SeenRecord;
  now: SeenRecord;
}

/**
 * The revision that a form's text was typed on. It is held from the first edit until a save is
 * refused, after which the form shows what changed and may save over that.
 */
export function useSeenRecord(
  record: SeenRecord | undefined,
  isEdited: boolean,
): {
  revision: number | undefined;
  conflict: Conflict | undefined;
  setIsRefused: (isRefused: boolean) => void;
} {
  const [was, setWas] = useState(record);
  const [isRefused, setIsRefused] = useState(false);
  if (!isEdited && !isRefused && !isEqual(was, record)) setWas(record);
  const conflict = isRefused && was && record ? { was, now: record } : undefined;
  return { revision: (isRefused ? record : was)?.revision, conflict, setIsRefused };
}

export function ChangedMeanwhile({ was, now }: Conflict): ReactNode {
  const t = useStrings(commonStrings);
  const only = (one: SeenRecord, other: SeenRecord): string =>
    one.lines.filter((line) => !other.lines.includes(line)).join('; ');
  const [before, after] = [only(was, now), only(now, was)];
  const lines = [before && t.was(before), after && t.now(after), t.typedIsKept];
  return <Notice tone="error" title={t.changedMeanwhile} body={lines.filter(Boolean).join('\n')} />;
}
