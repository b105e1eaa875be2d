import type { Me, Shift, Today } from '@attendance/contract';
import { onTestFinished, vi } from 'vitest';
import { DEPO, metresFromDepo } from '../support/workplace';
import { InMemoryApi } from './in-memory-api';
import { StandInPhone } from './stand-in-phone';

export const CODE = 'c_1.0123456789abcdef';
export const OFFICE_IS_METRES_AWAY = 1000;

/** Lets whatever the app has begun come to rest, while this much time passes. */
export const pass = (milliseconds = 0) => vi.advanceTimersByTimeAsync(milliseconds);

/** Ayşe, signed in and standing in Depo at 09:00, on an API that accepts everything. */
export async function aysesPhone(changes: Partial<Me> = {}) {
  vi.useFakeTimers({ now: Date.parse('2026-03-17T09:00:00+03:00') });
  onTestFinished(() => void vi.useRealTimers());

  const me: Me = {
    id: 'u_ayse',
    email: 'ayse@example.com',
    displayName: 'Ayşe',
    language: 'en',
    locationConsent: true,
    consentChangedAt: null,
    sessionExpiresAt: '2026-06-15T06:00:00Z',
    membership: { id: 'm_ayse', role: 'employee', status: 'active' },
    company: {
      id: 'c_1',
      name: 'Atölye',
      timeZone: 'Europe/Istanbul',
      currency: 'TRY',
      qrMode: 'static',
      allowQrWithoutLocation: true,
      allowBreaks: true,
      lockedThrough: null,
      utcOffsets: [{ since: 0, minutes: 180 }],
    },
    removal: null,
    ...changes,
  };
  const office = { ...DEPO, ...metresFromDepo(OFFICE_IS_METRES_AWAY), name: 'Ofis' };
  const today: Today = {
    memberId: 'm_ayse',
    shifts: [],
    days: [],
    zones: [
      { ...DEPO, id: 'depo' },
      { ...office, id: 'office' },
    ],
    month: { month: '2026-03', pay: '0.00' },
  };

  function started({ id, at, lat, method }): Shift {
    const zoneId = lat ? 'depo' : null;
    const open = { state: 'open', endAt: null, endMethod: null, needsReview: false } as const;
    today.shifts.push({
      ...open,
      id,
      memberId: 'm_ayse',
      zoneId,
      startAt: at,
      startMethod: method,
      flags: [],
    });
    return today.shifts.at(-1)!;
  }
  const endedBy =
    (endMethod) =>
    ({ at }) =>
      Object.assign(today.shifts.at(-1)!, { state: 'closed', endAt: at, endMethod });

  const api = new InMemoryApi({
    getMe: () => me,
    getToday: () => today,
    updateMe: (body) => Object.assign(me, body),
    startShift: started,
    endShift: endedBy('qr'),
    takeBreak: endedBy('break'),
    exitZone: endedBy('auto_exit'),
    pingPresence: () => undefined,
  });
  const phone = new StandInPhone(api.fetch);
  phone.position = metresFromDepo(20);
  await phone.launch();
  await phone.signIn(me.id, 'ayse');
  await pass();
  return { phone, api, me, today };
}
