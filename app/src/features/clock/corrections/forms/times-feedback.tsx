import type { Instant, Span } from '@attendance/domain/calendar';
import type { Placing, ShiftTimes } from '@attendance/domain/corrections';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { describeReason, useFormat, useStrings } from '#i18n';
import { Choice, Notice } from '#ui';
import { useShiftStrings } from '../use-shift-strings';
import { formStrings } from './strings';
import { isUnlikelyLength } from './times-schema';

export function WhichTime({
  placing,
  onPick,
}: {
  placing: Placing | undefined;
  onPick: (instant: Instant | null) => void;
}): ReactNode {
  const t = useStrings(formStrings);
  const { time } = useFormat();
  const [first, second] = placing?.candidates ?? [];
  if (!first || !second) return null;
  return (
    <Choice
      label={t.which(time(first))}
      options={[
        { value: first, label: t.first(time(first)) },
        { value: second, label: t.second(time(second)) },
      ]}
      value={placing?.instant ?? null}
      onChange={onPick}
    />
  );
}

interface LengthProps {
  span: Span;
  stored: ShiftTimes | undefined;
  confirmed: number | null;
  onConfirm: (length: number | null) => void;
}

export function Length({ span, stored, confirmed, onConfirm }: LengthProps): ReactNode {
  const t = useStrings(formStrings);
  const { wallClock, longDay, language } = useFormat();
  const describe = useShiftStrings();
  if (span.endAt < span.startAt)
    return <Notice title={describeReason(language, 'end_before_start')} />;
  const lastDate = wallClock.dateAt(span.endAt);
  const isUnlikely = isUnlikelyLength(span, stored);
  return (
    <>
      <Notice
        tone={isUnlikely ? 'attention' : 'primary'}
        icon={Clock}
        title={t.lasts(describe.length(span))}
        body={lastDate === wallClock.dateAt(span.startAt) ? undefined : t.endsOn(longDay(lastDate))}
      />
      {isUnlikely && (
        <Choice
          label={t.reallySoLong}
          options={[{ value: span.endAt - span.startAt, label: t.yesSoLong }]}
          value={confirmed}
          onChange={onConfirm}
        />
      )}
    </>
  );
}
