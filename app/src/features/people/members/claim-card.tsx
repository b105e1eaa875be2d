import type { Member } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useAction, useWrite } from '#runtime';
import { Button, Card, Heading, Row, Text } from '#ui';
import { memberStrings } from './member-strings';

export function ClaimCard({ member }: { member: Member }): ReactNode {
  const t = useStrings(memberStrings);
  const write = useWrite();
  const seen = { params: { id: member.id }, revision: member.revision };
  const accept = useAction(() => write('confirmTakeover', seen));
  const refuse = useAction(() => write('updateMember', { ...seen, body: { email: null } }));
  return (
    <Card>
      <Heading>{t.claim(member.displayName)}</Heading>
      <Text>{t.claimBody(member.email ?? '', member.accountName ?? '')}</Text>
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
