import { MINUTE } from '@attendance/domain/calendar';
import { useEffect, useState, type ReactNode } from 'react';
import { useIsWide } from '#ui';
import { useTeamFilter } from '../../company/teams';
import { LiveDesk } from './desk/live-desk';
import { LiveList } from './live-list';
import type { LivePerson } from './live-rows';
import { PersonSheet } from './person-sheet';
import { useFirstPresence, useWholePresence } from './use-presence';

export default function LiveScreen(): ReactNode {
  const isWide = useIsWide();
  const { teamId, field } = useTeamFilter();
  const asked = { teamId, timelines: isWide || undefined };
  const presence = useFirstPresence(asked);
  const [opened, setOpened] = useState<LivePerson | null>(null);

  // An evacuation may begin with the network gone, so the roll call's code and list are kept at hand.
  useEffect(() => void import('./roll-call/roll-call-screen').catch(() => undefined), []);
  useWholePresence(5 * MINUTE);

  const LiveView = isWide ? LiveDesk : LiveList;
  return (
    <>
      <LiveView presence={presence} asked={asked} teamField={field} onOpen={setOpened} />
      {opened && <PersonSheet person={opened} onClose={() => setOpened(null)} />}
    </>
  );
}
