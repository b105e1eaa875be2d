import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '#i18n';
import { useGo, useMembership } from '#runtime';
import { Divider, Icon, RADIUS, Row, Text, TOUCH_SIZE, Touchable, useColors } from '#ui';
import { flagStrings } from '../../clock/corrections';
import { MarkAsLeave } from '../../scheduling/leave';
import { DayArithmetic } from './day-arithmetic';
import { dayStrings } from './day-strings';
import type { ListedDay } from './listed-days';
import { MissedMealNote } from './missed-meal';
import { useShiftLine } from './use-shift-line';

interface DayDetailsProps {
  day: ListedDay;
  memberId: string;
  /** Remedies that the screen offers by itself. */
  without?: readonly ('marking' | 'adding')[];
  /** Its no-show was marked as leave, or its missed meal waived. */
  onDecided?: () => void;
}

/** An unfolded day: how its figures come about, and the way to put them right. */
export function DayDetails({ day, memberId, without = [], onDecided }: DayDetailsProps): ReactNode {
  const t = useStrings(dayStrings);
  const flags = useStrings(flagStrings);
  const go = useGo();
  const { may } = useMembership();
  const mayCorrect = may('shifts.review', memberId);
  const hasRemedy = !day.locked && (mayCorrect || may('shifts.work', memberId));
  const isMissed = day.employed && day.dueMinutes > 0 && day.shifts.length === 0 && !day.leave;
  const lineOf = useShiftLine(day.date);

  return (
    <View style={[styles.panel, { backgroundColor: useColors().background }]}>
      <DayArithmetic day={day} showsPay={may('pay.read', memberId)} />
      <MissedMealNote day={day} memberId={memberId} onWaived={onDecided} />
      {day.shifts.map((shift) => (
        <Fragment key={shift.id}>
          <Divider />
          {shift.needsReview && (
            <Text variant="label" color="attention" style={styles.flags}>
              {shift.flags.map((flag) => flags[flag].title).join(' · ')}
            </Text>
          )}
          <Row wrap justify="space-between" style={styles.links}>
            <ShiftLink
              shiftId={shift.id}
              label={day.shifts.length > 1 ? lineOf(shift) : t.history}
            />
            {hasRemedy && (
              <Remedy
                label={mayCorrect ? t.correct : t.askForCorrection}
                onPress={() => go.to('CorrectShift', { shiftId: shift.id })}
              />
            )}
          </Row>
        </Fragment>
      ))}
      {day.voidedShifts.map((shift) => (
        <Fragment key={shift.id}>
          <Divider />
          <ShiftLink shiftId={shift.id} label={lineOf(shift)} />
        </Fragment>
      ))}
      {isMissed && !day.locked && may('rota.change', memberId) && !without.includes('marking') && (
        <View style={styles.marks}>
          <MarkAsLeave
            memberId={memberId}
            date={day.date}
            revision={undefined}
            onMarked={onDecided}
          />
        </View>
      )}
      {day.shifts.length === 0 && hasRemedy && !without.includes('adding') && (
        <Remedy
          label={mayCorrect ? t.addShift : t.askForCorrection}
          onPress={() => go.to('MissingShift', { date: day.date, memberId })}
        />
      )}
    </View>
  );
}

function ShiftLink({ shiftId, label }: { shiftId: string; label: string }): ReactNode {
  const go = useGo();
  return (
    <Touchable style={styles.link} onPress={() => go.to('Shift', { shiftId })}>
      <Text variant="caption" color="text">
        {label}
      </Text>
      <Icon glyph={ChevronRight} color="muted" size={14} />
    </Touchable>
  );
}

function Remedy({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable style={styles.link} onPress={onPress}>
      <Text variant="label" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.control, paddingHorizontal: 12, marginBottom: 12 },
  flags: { paddingTop: 10 },
  marks: { paddingBottom: 12 },
  links: { rowGap: 0 },
  link: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
});
