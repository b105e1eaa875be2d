import type { ShiftRequest } from '@attendance/contract';
import type { ReactNode } from 'react';
import { ListCard } from '#ui';
import { RequestRow } from '../../clock/corrections';

/** What became of the person's answers. */
export function EndRequests({ requests }: { requests: ShiftRequest[] }): ReactNode {
  if (requests.length === 0) return null;
  return (
    <ListCard>
      {requests.map((request) => (
        <RequestRow key={request.id} request={request} />
      ))}
    </ListCard>
  );
}
