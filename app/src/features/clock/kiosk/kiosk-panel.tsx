import type { KioskPerson, Reply } from '@attendance/contract';
import { SECOND } from '@attendance/domain/calendar';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { commonStrings, useStrings } from '#i18n';
import { Pending, useClient, type Query } from '#runtime';
import { Button, Card, Heading, IconButton, Row, Text } from '#ui';
import { NameStep } from './name-step';
import { PinStep } from './pin-step';
import { Receipt, type TakenPunch } from './receipt';
import { strings } from './strings';
import { useNamesakeHint } from './use-namesake-hint';

/** So that nobody finds the last person's name, or half their PIN. */
const IDLE_LIMIT = 30 * SECOND;

interface KioskPanelProps {
  people: Query<Reply<'listKioskPeople'>>;
  isOnline: boolean;
  onClose: () => void;
}

export function KioskPanel({ people, isOnline, onClose }: KioskPanelProps): ReactNode {
  const t = useStrings(strings);
  const common = useStrings(commonStrings);
  const hintOf = useNamesakeHint();
  const [search, setSearch] = useState('');
  const [pressed, setPressed] = useState<string[]>([]);
  const [person, setPerson] = useState<KioskPerson | null>(null);
  const [receipt, setReceipt] = useState<TakenPunch | null>(null);
  const [touches, setTouches] = useState(0);

  // While a PIN is checked nothing may take its step away, or a refusal would go unseen.
  const [isSending, setIsSending] = useState(false);
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (isSending) return undefined;
    const timer = setTimeout(() => close(), IDLE_LIMIT);
    return () => clearTimeout(timer);
  }, [search, pressed, person, receipt, touches, isSending]);

  const { postponeUpdate } = useClient();
  useEffect(() => postponeUpdate(), [postponeUpdate]);

  function startOver(): void {
    setSearch('');
    setPressed([]);
    setPerson(null);
    setReceipt(null);
  }

  if (receipt) return <Receipt {...receipt} onNextPerson={startOver} onNobodyNext={onClose} />;
  const heading = (
    <>
      <Row justify="space-between">
        <Heading variant="figure">{person?.displayName ?? t.findYourName}</Heading>
        {person || pressed.length > 0 ? (
          <Button
            label={common.back}
            look="soft"
            compact
            disabled={isSending}
            onPress={startOver}
          />
        ) : (
          <IconButton label={common.close} icon={X} color="muted" onPress={onClose} />
        )}
      </Row>
      {person?.hint && <Text variant="caption">{hintOf(person)}</Text>}
    </>
  );
  return (
    <Card grow onTouchStart={() => setTouches(touches + 1)}>
      {!person && heading}
      {person && (
        <PinStep
          heading={heading}
          asksForPin={isOnline}
          allowsBreaks={people.data?.allowBreaks ?? false}
          onGiveUp={onClose}
          person={person}
          onSending={setIsSending}
          onTaken={setReceipt}
        />
      )}
      {!person && people.data && (
        <NameStep
          people={people.data.items}
          search={search}
          onSearch={setSearch}
          pressed={pressed}
          onPressed={setPressed}
          onPick={setPerson}
        />
      )}
      {!people.data && <Pending query={people} />}
    </Card>
  );
}
