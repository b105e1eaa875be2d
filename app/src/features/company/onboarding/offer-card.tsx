import type { Offer } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useAction, useWrite } from '#runtime';
import { Button, Card, Heading, Pill, Row, Text, useConfirm } from '#ui';
import { strings } from './strings';

export function OfferCard({ offer }: { offer: Offer }): ReactNode {
  const t = useStrings(strings);
  const write = useWrite();
  const confirm = useConfirm();
  const params = { id: offer.id };
  const accept = useAction(() => write('acceptOffer', { params }));
  const decline = useAction(async () => {
    const question = { title: t.declineTitle, body: t.declineBody, action: t.decline };
    if (await confirm({ ...question, destructive: true })) await write('declineOffer', { params });
  });

  return (
    <Card>
      <Row wrap justify="space-between" gap={8}>
        <Heading>{offer.companyName}</Heading>
        {offer.awaitsManager && <Pill label={t.waiting} tone="attention" dot />}
      </Row>
      <Text>{offer.awaitsManager ? t.waitingBody : t.offer(offer.displayName)}</Text>
      <Row wrap gap={8}>
        {!offer.awaitsManager && (
          <Button label={t.accept} compact busy={accept.busy} onPress={accept.run} />
        )}
        <Button label={t.decline} look="soft" compact onPress={decline.run} />
      </Row>
    </Card>
  );
}
