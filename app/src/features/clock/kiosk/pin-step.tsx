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
import { Button, Column, GUTTER, Heading, Notice, Row, Text } from '#ui';
import { JobButtons, jobChoiceStrings } from '../job-choice';
import { looseEndStrings } from '../loose-ends';
import { KioskQuestion } from './kiosk-question';
import { PinPad } from './pin-pad';
import { strings } from './strings';
import type { KioskChoice } from './take-punch';
import { useIsOnItsSide } from './use-is-on-its-side';
import { useKioskPunch, type KioskPunchEvents } from './use-kiosk-punch';

const ICONS = { start: LogIn, end: LogOut, break: Coffee, switch: Briefcase };

interface PinStepProps extends KioskPunchEvents {
  /** Whose PIN it is, and the way back. */
  heading: ReactNode;
  asksForPin: boolean;
  allowsBreaks: boolean;
  person: KioskPerson;
  onGiveUp: () => void;
}

/** The person says which they mean: a guess would turn one forgotten end into a day of wrong punches. */
export function PinStep({
  heading,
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
  const isOnItsSide = useIsOnItsSide();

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
        {heading}
        <Heading>{whichJob}</Heading>
        <JobButtons jobs={jobs} onPick={(jobId) => choose({ ...choice, jobId })} />
      </ScrollView>
    );

  if (choice && unclear?.mealLeftMs)
    return (
      <KioskQuestion
        heading={heading}
        icon={Utensils}
        tone="attention"
        title={t.mealShort(duration(Math.ceil(unclear.mealLeftMs / MINUTE)))}
        body={t.mealStillOwed}
      >
        {buttonFor({ ...choice, endsMealEarly: true }, t.startAnyway)}
        <Button
          label={t.stayOnBreak}
          icon={Coffee}
          disabled={sending !== null}
          onPress={() => unclear.discard().then(onGiveUp)}
        />
      </KioskQuestion>
    );

  if (unclear)
    return (
      <KioskQuestion
        heading={heading}
        icon={ArrowLeftRight}
        title={asking.whichWay}
        body={t.stillOpen}
      >
        {buttonFor(
          { ...(choice?.kind === 'start' && choice), kind: 'start', answered: true },
          asking.arriving,
        )}
        {buttonFor({ kind: 'end', answered: true }, asking.leaving)}
      </KioskQuestion>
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

  const guidance = problem ? (
    <Notice tone="error" title={problem} />
  ) : (
    <Text>{asksForPin ? prompt : t.pressButton}</Text>
  );
  const pad = asksForPin ? (
    // Keyed, so that after a refusal it takes the keyboard back from the button.
    <PinPad key={problem} pin={pin} onChange={setPin} />
  ) : (
    <Notice icon={WifiOff} {...t.noPinOffline} />
  );
  const actions = (
    <>
      {rowOf(['start', 'end'])}
      {further.length > 0 && rowOf(further)}
    </>
  );

  if (isOnItsSide)
    return (
      <Row grow gap={GUTTER} align="stretch">
        <ScrollView style={styles.pad} contentContainerStyle={styles.page}>
          {pad}
        </ScrollView>
        <ScrollView style={styles.besidePad} contentContainerStyle={styles.page}>
          {heading}
          <Column style={styles.guidance}>{guidance}</Column>
          {actions}
        </ScrollView>
      </Row>
    );
  return (
    <>
      {heading}
      <ScrollView contentContainerStyle={styles.page}>
        {guidance}
        {pad}
      </ScrollView>
      {actions}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: 12 },
  // Not `flex`, which a scroll view's own `flexGrow` outranks in a browser.
  pad: { flexGrow: 2, flexBasis: 0 },
  besidePad: { flexGrow: 3, flexBasis: 0 },
  guidance: { flexGrow: 1 },
  action: { flexGrow: 1, flexBasis: 110 },
});
