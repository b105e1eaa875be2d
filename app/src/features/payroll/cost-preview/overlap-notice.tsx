import type { Reply } from '@attendance/contract';
import type { LocalDate } from '@attendance/domain/calendar';
import { useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Button, CheckRow, ListCard, Notice } from '#ui';
import { strings } from './strings';

export interface OverlapFixes {
  /** To be sent with the write. */
  trimOverlaps: boolean;
  setTrimOverlaps: (trims: boolean) => void;
  /** For a form whose date can change. */
  startOn?: (date: LocalDate) => void;
}

export function useOverlapFixes(): OverlapFixes {
  const [trimOverlaps, setTrimOverlaps] = useState(false);
  return { trimOverlaps, setTrimOverlaps };
}

interface OverlapNoticeProps {
  overlap: Reply<'previewCost'>['overlap'] | undefined;
  fixes: OverlapFixes | undefined;
}

/** Says why the hours would be refused, and offers the ways out. */
export function OverlapNotice({ overlap, fixes }: OverlapNoticeProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  if (!overlap || !fixes) return null;
  const { date, lastDate, people, names, clearFrom } = overlap;
  const { trimOverlaps, setTrimOverlaps, startOn } = fixes;
  const who = names.join(', ') + (people > names.length ? ', …' : '');
  return (
    <>
      {!trimOverlaps && (
        <Notice
          tone="error"
          title={t.overlap(format.date(date), people)}
          body={date === lastDate ? who : `${who} · ${t.overlapsUntil(format.date(lastDate))}`}
        />
      )}
      {startOn && clearFrom && !trimOverlaps && (
        <Button
          label={t.startInstead(format.date(clearFrom))}
          look="soft"
          compact
          onPress={() => startOn(clearFrom)}
        />
      )}
      <ListCard>
        <CheckRow
          label={date === lastDate ? t.trimDay : t.trimDays}
          hint={trimOverlaps ? `${format.date(date)} · ${who}` : undefined}
          value={trimOverlaps}
          onChange={setTrimOverlaps}
        />
      </ListCard>
    </>
  );
}
