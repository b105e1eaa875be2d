import { PIN_LENGTH, type KioskPerson, type KioskPunch } from '@attendance/contract';
import { MINUTE } from '@attendance/domain/calendar';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Coffee from 'lucide-react-native/icons/coffee';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Utensils from 'lucide-react-native/icons/utensils';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { plannedJobId, soleJobId } from '#client';
import { useFormat, useStrings } from '#i18n';
import { useMinute } from '#runtime';
import { Button, Column, EmptyState, Heading, Notice, Row, Text } from '#ui';
import { JobButtons, jobChoiceStrings } from '../job-choice';
import { looseEndStrings } from '../loose-ends';
import { PinPad } from './pin-pad';
import { strings } from './strings';
import type { KioskChoice } from './take-punch';
import { useKioskPunch, type KioskPunchEvents } from './use-kiosk-punch';

const ICONS = { start: LogIn, end: LogOut, break: Coffee, switch: Briefcase };

interface PinStepProps extends KioskPunchEvents {
  asksForPin: boolean;
  allowsBreaks: boolean;
  person: KioskPerson;
  onGiveUp: () => void;
}

/** The person says which they mean: a guess would turn one forgotten end into a day of wrong punches. */
export function PinStep({
  asksForPin,
  allowsBreaks,
  person,
  onGiveUp,
  ...events
}: PinStepProps): ReactNode {
  const t = useStrings(strings);
  const asking = useStrings(looseEndStrings);
  const { whichJob } = useStrings(jobChoiceStrings);
  const { duration } = useFormat();
  const { pin, setPin, sending, problem, unclear, submit } = useKioskPunch(
    person,
    asksForPin,
    events,
  );
  const [choice, setChoice] = useState<KioskChoice | null>(null);
  const { jobs = [], rota = [] } = person;
  const now = useMinute();

  /** A start that names no job gets the rota's from the server. */
  const leavesJobToRota = ({ kind }: KioskChoice): boolean =>
    kind === 'start' && (jobs.length === 0 || plannedJobId(rota, now) !== undefined);
  const mustPickJob = (next: KioskChoice): boolean =>
    next.jobId === undefined && !leavesJobToRota(next);

  function choose(next: KioskChoice): void {
    const needsJob = next.kind === 'start' || next.kind === 'switch';
    const whole = leavesJobToRota(next)
      ? next
      : { jobId: needsJob ? soleJobId(jobs) : null, ...next };
    setChoice(whole);
    if (!mustPickJob(whole)) void submit(whole);
  }

  const isReady = !sending && (!asksForPin || pin.length === PIN_LENGTH);
  const buttonFor = (next: KioskChoice, label: string, isMain = false): ReactNode => (
    <Button
      label={label}
      icon={ICONS[next.kind]}
      look={isMain ? 'primary' : 'soft'}
      busy={sending === next.kind}
      disabled={!isReady}
      onPress={() => choose(next)}
    />
  );

  if (choice && mustPickJob(choice))
    return (
      <ScrollView contentContainerStyle={styles.page}>
        <Heading>{whichJob}</Heading>
        <JobButtons jobs={jobs} onPick={(jobId) => choose({ ...choice, jobId })} />
      </ScrollView>
    );

  if (choice && unclear?.mealLeftMs)
    return (
      <>
        <ScrollView contentContainerStyle={styles.question}>
          <EmptyState
            icon={Utensils}
            tone="attention"
            title={t.mealShort(duration(Math.ceil(unclear.mealLeftMs / MINUTE)))}
            body={t.mealStillOwed}
          />
        </ScrollView>
        {buttonFor({ ...choice, endsMealEarly: true }, t.startAnyway)}
        <Button
          label={t.stayOnBreak}
          icon={Coffee}
          disabled={sending !== null}
          onPress={() => unclear.discard().then(onGiveUp)}
        />
      </>
    );

  if (unclear)
    return (
      <>
        <ScrollView contentContainerStyle={styles.question}>
          <EmptyState icon={ArrowLeftRight} title={asking.whichWay} body={t.stillOpen} />
        </ScrollView>
        {buttonFor(
          { ...(choice?.kind === 'start' && choice), kind: 'start', answered: true },
          asking.arriving,
        )}
        {buttonFor({ kind: 'end', answered: true }, asking.leaving)}
      </>
    );

  const further = [
    ...(allowsBreaks ? ['break' as const] : []),
    ...(jobs.length > 1 ? ['switch' as const] : []),
  ];
  const rowOf = (kinds: KioskPunch['kind'][]): ReactNode => (
    <Row wrap gap={8}>
      {kinds.map((kind) => (
        <Column key={kind} style={styles.action}>
          {buttonFor({ kind }, t.actions[kind], kind === 'start')}
        </Column>
      ))}
    </Row>
  );
  const prompt = sending ? t.checkingPin : t.typePin;

  return (
    <>
      <ScrollView contentContainerStyle={styles.page}>
        {problem && <Notice tone="error" title={problem} />}
        {!problem && <Text>{asksForPin ? prompt : t.pressButton}</Text>}
        {asksForPin ? (
          // Keyed, so that after a refusal it takes the keyboard back from the button.
          <PinPad key={problem} pin={pin} onChange={setPin} />
        ) : (
          <Notice icon={WifiOff} {...t.noPinOffline} />
        )}
      </ScrollView>
      {rowOf(['start', 'end'])}
      {further.length > 0 && rowOf(further)}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: 12 },
  question: { flexGrow: 1, justifyContent: 'center' },
  action: { flexGrow: 1, flexBasis: 110 },
});
