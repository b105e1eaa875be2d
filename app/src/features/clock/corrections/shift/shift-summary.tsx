import type { ShiftDetails } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useMinute } from '#runtime';
import { Card, Column, Pill, Row, Text } from '#ui';
import { useJobName } from '../../job-choice';
import { useShiftStrings } from '../use-shift-strings';
import { FlagNotices } from './flag-notices';
import { shiftStrings } from './strings';

export function ShiftSummary({ shift }: { shift: ShiftDetails }): ReactNode {
  const t = useStrings(shiftStrings);
  const describe = useShiftStrings();
  const now = useMinute();
  const jobName = useJobName();
  const { state, flags, needsReview, locked, zoneName } = shift;
  const isVoided = state === 'voided';
  const startAt = Date.parse(shift.startAt);
  const endAt = shift.endAt ? Date.parse(shift.endAt) : Math.max(now, startAt);

  return (
    <>
      <Card gap={8}>
        <Row wrap gap={8}>
          <Text color="muted" style={{ flexGrow: 1 }}>
            {describe.day(shift.startAt)}
          </Text>
          {state === 'open' && <Pill label={t.running} dot />}
          {isVoided && <Pill label={t.voided} tone="error" />}
          {needsReview && <Pill label={t.needsReview} tone="attention" />}
          {flags.length > 0 && !needsReview && !isVoided && <Pill label={t.reviewed} />}
          {locked && <Pill label={t.locked} tone="neutral" />}
        </Row>
        <Column gap={2}>
          <Text variant="title" style={isVoided && { textDecorationLine: 'line-through' }}>
            {describe.times(shift)}
          </Text>
          <Text color="muted">
            {[describe.length({ startAt, endAt }), zoneName, jobName(shift.jobId)]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Column>
        {(isVoided || locked) && (
          <Text variant="caption">{isVoided ? t.voidedNote : t.lockedNote}</Text>
        )}
      </Card>
      <FlagNotices flags={flags} tone={needsReview ? 'attention' : 'neutral'} />
    </>
  );
}
