import type { PairingCode } from '@attendance/contract';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useAction, useClient, useDevice, useGo, useSecond } from '#runtime';
import { Button, Card, Column, Heading, Text } from '#ui';
import { strings } from './strings';

export function PairingCard({ displayId }: { displayId: string }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const { api } = useClient();
  const { apiUrl } = useDevice();
  const go = useGo();
  const now = useSecond();
  const [pairing, setPairing] = useState<PairingCode>();

  const issue = useAction(async () =>
    setPairing(await api.call('issuePairingCode', { params: { id: displayId } })),
  );
  const issueFirst = useEffectEvent(issue.run);
  useEffect(() => void issueFirst(), [displayId]);

  return (
    <Card>
      <Heading>{t.pairDevice}</Heading>
      <Text>{t.pairSteps(`${apiUrl}/app/pair`)}</Text>
      {pairing && now < Date.parse(pairing.expiresAt) ? (
        <>
          <Column gap={2} style={{ paddingTop: 8 }}>
            <Text
              variant="title"
              color="primary"
              align="center"
              selectable
              style={{ letterSpacing: 1 }}
            >
              {pairing.code}
            </Text>
            <Text variant="caption" align="center">
              {t.worksUntil(format.time(pairing.expiresAt))}
            </Text>
          </Column>
          <Button
            label={t.useThisDevice}
            look="plain"
            compact
            onPress={() => go.to('PairDisplay', { code: pairing.code })}
          />
        </>
      ) : (
        <Button label={t.getCode} look="soft" busy={issue.busy} onPress={issue.run} />
      )}
    </Card>
  );
}
