import type { Shift } from '@attendance/contract';
import { toIso, type Instant } from '@attendance/domain/calendar';
import type { Api } from '../api';
import { failedWith } from '../api-error';
import type { Entry } from './entries';

/**
 * Sends one entry and writes its effect into the cached replies, so that the effect stays on
 * screen once the entry has left the queue, even if the network is gone again by then.
 */
export async function deliver(api: Api, entry: Entry, deviceNow: Instant): Promise<void> {
  const sent = { id: entry.id, at: toIso(entry.at), sentAt: toIso(deviceNow) };

  switch (entry.kind) {
    case 'start': {
      const { qrPayload, fix, answered, jobId } = entry;
      const method = qrPayload ? 'qr' : 'location';
      const shift = await api.call('startShift', {
        body: { ...sent, ...fix, method, qrPayload, answered, jobId },
      });
      return answered ? readEffect(api) : keep(api, shift);
    }
    case 'end': {
      const { qrPayload, insideZone, answered } = entry;
      return api.call('endShift', { body: { ...sent, qrPayload, insideZone, answered } }).then(
        (shift) => keep(api, shift),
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
  }
}

/** For an effect that no reply holds. If this fails the entry is sent again, which changes nothing. */
async function readEffect(api: Api): Promise<void> {
  await api.refresh('getToday');
}

function keep(api: Api, shift: Shift): Promise<void> {
  return api.amend('getToday', (today) => {
    if (today.memberId !== shift.memberId) return today;
    const shifts = [...today.shifts.filter(({ id }) => id !== shift.id), shift];
    return {
      ...today,
      shifts: shifts.sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt)),
    };
  });
}
