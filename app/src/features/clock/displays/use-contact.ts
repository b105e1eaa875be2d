import type { Display } from '@attendance/contract';
import { SECOND, type Instant } from '@attendance/domain/calendar';
import { useFormat, useStrings } from '#i18n';
import type { Tone } from '#ui';
import { strings } from './strings';

const SILENT_AFTER = 90 * SECOND;

interface ContactLabel {
  status: { label: string; tone: Tone };
  lastHeard: string;
}

/** Words for how a display stood when the list was fetched. */
export function useContact(fetchedAt: Instant = 0): (display: Display) => ContactLabel {
  const t = useStrings(strings);
  const format = useFormat();
  return ({ lastSeenAt }) => {
    if (!lastSeenAt)
      return { status: { label: t.notPaired, tone: 'neutral' }, lastHeard: t.neverHeard };
    const isOnline = fetchedAt - Date.parse(lastSeenAt) < SILENT_AFTER;
    return {
      status: isOnline
        ? { label: t.online, tone: 'primary' }
        : { label: t.offline, tone: 'attention' },
      lastHeard: t.lastHeard(format.dateTime(lastSeenAt)),
    };
  };
}
