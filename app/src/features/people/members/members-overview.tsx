import type { MembersSummary } from '@attendance/contract';
import Coins from 'lucide-react-native/icons/coins';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useGo } from '#runtime';
import { EmptyState, Notice } from '#ui';
import { InviteCard } from './invite-card';
import { strings } from './strings';

/** The invite code, and whoever a manager should see to. */
export const MembersOverview = memo(function MembersOverview({
  summary,
}: {
  summary: MembersSummary;
}): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const { firstClaim: claim, claims, active, removed } = summary;
  const unrated = summary.withoutRate ?? 0;
  return (
    <>
      <InviteCard />
      {claim && (
        <Notice
          icon={UserCheck}
          title={claims > 1 ? t.claims(claims) : t.claimBy(claim.displayName)}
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
      {active + removed === 1 && <EmptyState icon={Users} title={t.nobody} body={t.nobodyHint} />}
    </>
  );
});
