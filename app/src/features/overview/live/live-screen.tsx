import { useEffect, useState, type ReactNode } from 'react';
import { useQuery } from '#runtime';
import { useIsWide } from '#ui';
import { useTeamFilter } from '../../company/teams';
import { LiveDesk } from './desk/live-desk';
import { LiveList } from './live-list';
import type { LivePerson } from './live-rows';
import { PRESENCE_REFRESH } from './live-view';
import { PersonSheet } from './person-sheet';

export default function LiveScreen(): ReactNode {
  const isWide = useIsWide();
  const { teamId, field } = useTeamFilter();
  const query = { teamId, timelines: isWide || undefined };
  const presence = useQuery('getPresence', { query }, PRESENCE_REFRESH);
  const [opened, setOpened] = useState<LivePerson | null>(null);

  // An evacuation may begin with the network gone, so the roll call's code and list are kept at hand.
  useEffect(() => void import('./roll-call/roll-call-screen').catch(() => undefined), []);
  useQuery('getPresence', undefined, {
    ...PRESENCE_REFRESH,
    enabled: isWide || teamId !== undefined,
  });

  const LiveView = isWide ? LiveDesk : LiveList;
  return (
    <>
      <LiveView presence={presence} teamId={teamId} teamField={field} onOpen={setOpened} />
      {opened && <PersonSheet person={opened} onClose={() => setOpened(null)} />}
    </>
  );
}
