import type { Shift, Today } from '@attendance/contract';
import { MINUTE, toIso, type Instant } from '@attendance/domain/calendar';
import type { Api } from '../api';
import { failedWith } from '../api-error';
import type { Entry } from './entries';

export interface Delivery {
  /** The cached Today is as the server would now answer, and need not be read again. */
  isTodayCurrent: boolean;
}

/** Today is read each minute while it is in view. */
const TODAY_CURRENT_FOR = 1.5 * MINUTE;

/**
 * Sends one entry and writes its effect into the cached replies, so that the effect stays on
 * screen once the entry has left the queue, even if the network is gone again by then.
 */
export async function deliver(
  api: Api,
  entry: Entry,
  deviceNow: Instant,
): Promise<Delivery | void> {
  const sent = { id: entry.id, at: toIso(entry.at), sentAt: toIso(deviceNow) };

  switch (entry.kind) {
    case 'start': {
      const { qrPayload, fix, answered, jobId } = entry;
      const method = qrPayload ? 'qr' : 'location';
      const shift = await api.call('startShift', {
        body: { ...sent, ...fix, method, qrPayload, answered, jobId },
      });
      if (answered) return readEffect(api);
      const isTodayCurrent = isOnlyChange(api, shift);
      await keep(api, shift);
      return { isTodayCurrent };
    }
    case 'end': {
      const { qrPayload, insideZone, answered } = entry;
      const body = { ...sent, qrPayload, insideZone, answered, withMonth: true };
      return api.call('endShift', { body }).then(
        async ({ month, ...shift }) => {
          const isTodayCurrent = month !== undefined && isOnlyChange(api, shift);
          await keep(api, shift, month);
          return { isTodayCurrent };
        },
        (error: unknown) =>
          failedWith(error, 'sent_for_approval') ? readEffect(api) : Promise.reject(error),
      );
    }
    case 'actual_end': {
      const endAt = entry.endAt === undefined ? undefined : toIso(entry.endAt);
      await api.call('giveActualEnd', {
        body: { id: entry.id, during: toIso(entry.during), endAt },
      });
      return readEffect(api);
    }
    case 'break': {
      const { insideZone } = entry;
      return keep(api, await api.call('takeBreak', { body: { ...sent, insideZone } }));
    }
    case 'switch':
      await api.call('switchJob', { body: { ...sent, jobId: entry.jobId } });
      return readEffect(api);
    case 'exit': {
      const { unconfirmed } = entry;
      return keep(api, await api.call('exitZone', { body: { ...sent, unconfirmed } }));
    }
    case 'consent': {
      const changed = await api.call('updateMe', { body: { locationConsent: entry.granted } });
      return api.amend('getMe', (me) => (me.id === changed.id ? changed : me));
    }
    case 'correction': {
      const { punchId, punch, jobId } = entry;
      await api.call('createRequest', {
        body: { ...sent, kind: 'refused_punch', punchId, punch, jobId },
      });
      return;
    }
    case 'kiosk': {
      const { memberId, punch: kind, jobId } = entry;
      return api.call('handInKioskPunch', { body: { ...sent, memberId, kind, jobId } });
    }
    case 'gap':
      await api.call('createRequest', { body: { kind: 'gap', punchId: entry.punchId } });
      return;
    default:
      // A service worker can be older than the page that it shares the queue with.
      entry satisfies never;
      throw new Error('A later version of the app must send this');
  }
}

/** For an effect that no reply holds. If this fails the entry is sent again, which changes nothing. */
async function readEffect(api: Api): Promise<Delivery> {
  await api.refresh('getToday');
  return { isTodayCurrent: true };
}

/** Whether a punch began or ended this shift, as the cached Today would have it, and touched no other. */
function isOnlyChange(api: Api, { id, startAt, endAt, flags }: Shift): boolean {
  const cached = api.cached('getToday').get();
  if (!cached || Date.parse(endAt ?? startAt) - cached.fetchedAt > TODAY_CURRENT_FOR) return false;
  const { shifts, looseEnds } = cached.data;
  const openId = shifts.find((shift) => shift.endAt === null)?.id;
  return openId === (endAt ? id : undefined) && flags.length === 0 && looseEnds.length === 0;
}

function keep(api: Api, shift: Shift, month?: Today['month']): Promise<void> {
  return api.amend('getToday', (today) => {
    if (today.memberId !== shift.memberId) return today;
    const shifts = [...today.shifts.filter(({ id }) => id !== shift.id), shift];
    return {
      ...today,
      month: month ?? today.month,
      shifts: shifts.sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt)),
    };
  });
}
