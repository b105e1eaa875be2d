import type { Reply } from '@attendance/contract';
import { SECOND } from '@attendance/domain/calendar';
import type { ReactNode } from 'react';
import type { Query } from '#runtime';
import type { LivePerson } from './live-rows';

/** What the phone's list and the desk's table are both drawn from. */
export interface LiveViewProps {
  presence: Query<Reply<'getPresence'>>;
  teamId: string | undefined;
  teamField: ReactNode;
  onOpen: (person: LivePerson) => void;
}

export const PRESENCE_REFRESH = { everyMs: 30 * SECOND };
