import type { Member } from '@attendance/contract';
import Coins from 'lucide-react-native/icons/coins';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useGo } from '#runtime';
import { EmptyState, Notice } from '#ui';
import { InviteCard } from './invite-card';
import { lacksRate } from './members';
import { strings } from './strings';

/** The invite code, and whoever a manager should see to. */
export const MembersOverview = memo(function MembersOverview({
  everyone,
}: {
  everyone: readonly Member[];
}): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const [claim, ...laterClaims] = everyone.filter(({ account }) => account === 'claimed');
  const unrated = everyone.filter(lacksRate).length;
  return (
    <>
      <InviteCard />
      {claim && (
        <Notice
          icon={UserCheck}
          title={
            laterClaims.length > 0 ? t.claims(laterClaims.length + 1) : t.claimBy(claim.displayName)
          }
          onPress={() => go.to('Member', { memberId: claim.id })}
        />
      )}
      {unrated > 0 && (
        <Notice
          icon={Coins}
          title={t.lackingRates(unrated)}
          onPress={() => go.to('MissingRates')}
        />
      )}
      {everyone.length === 1 && <EmptyState icon={Users} title={t.nobody} body={t.nobodyHint} />}
    </>
  );
});
