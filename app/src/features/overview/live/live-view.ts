import type { Reply } from '@attendance/contract';
import type { ReactNode } from 'react';
import type { Query } from '#runtime';
import type { LivePerson } from './live-rows';

/** What the phone's list and the desk's table are both drawn from. */
export interface LiveViewProps {
  /** The first page of what was asked. */
  presence: Query<Reply<'getPresence'>>;
  asked: { teamId?: string; timelines?: true };
  teamField: ReactNode;
  onOpen: (person: LivePerson) => void;
}
