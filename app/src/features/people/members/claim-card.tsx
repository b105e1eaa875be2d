import type { Member } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useAction, useClient } from '#runtime';
import { Button, Card, Heading, Row, Text } from '#ui';
import { memberStrings } from './member-strings';

export function ClaimCard({ member }: { member: Member }): ReactNode {
  const t = useStrings(memberStrings);
  const { api } = useClient();
  const params = { id: member.id };
  const accept = useAction(() => api.call('confirmTakeover', { params }));
  const refuse = useAction(() => api.call('updateMember', { params, body: { email: null } }));
  return (
    <Card>
      <Heading>{t.claim(member.displayName)}</Heading>
      <Text>{t.claimBody(member.email ?? '')}</Text>
      <Row wrap gap={8}>
        <Button label={t.confirmClaim} compact busy={accept.busy} onPress={accept.run} />
        <Button
          label={t.refuseClaim}
          look="danger"
          compact
          busy={refuse.busy}
          onPress={refuse.run}
        />
      </Row>
    </Card>
  );
}
