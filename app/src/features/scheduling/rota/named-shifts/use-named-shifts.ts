import type { Reply } from '@attendance/contract';
import { useQuery } from '#runtime';

const NONE = { items: [], proposed: [], revision: 0 };

export function useNamedShifts({ isReadOnEntry = true } = {}): Reply<'listNamedShifts'> {
  return useQuery('listNamedShifts', undefined, { isReadOnEntry }).data ?? NONE;
}
