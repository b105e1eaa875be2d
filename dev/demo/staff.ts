export const DEMO_DOMAIN = 'demo.example';

export const DEPO = { name: 'Depo', lat: 41.0082, lng: 28.9784, radiusM: 120 };
export const WORKSHOP = { name: 'Atölye', lat: 41.0256, lng: 28.9741, radiusM: 100 };

/** Four guards, each a day further on in it, keep someone on Live at every hour. */
export const GATE_PATTERN = [
  [{ start: '08:00', end: '20:00' }],
  [{ start: '20:00', end: '08:00' }],
  [],
  [],
];

export interface DemoPerson {
  name: string;
  email: string;
  hourlyRate: string;
  zone: typeof DEPO;
  /** How often they stay on after hours, from 0 to 1. */
  staysLate: number;
  /** They have no account, and punch at the door display. */
  usesKiosk?: boolean;
  /** For a guard, the place in the pattern on the company's first day. */
  patternDay?: number;
  /** In days from today. */
  absence?: { kind: 'leave' | 'sick'; from: number; to: number };
}

function person(
  name: string,
  mailbox: string,
  hourlyRate: string,
  habits?: Partial<DemoPerson>,
): DemoPerson {
  const email = `${mailbox}@${DEMO_DOMAIN}`;
  return { name, email, hourlyRate, zone: DEPO, staysLate: 0, ...habits };
}

export const DEMO_MANAGER = person('Meral Yılmaz', 'meral', '320');
export const DEMO_EMPLOYEE = person('Ayşe Işık', 'ayse', '200', { staysLate: 0.3 });

export const DEMO_SUPERVISOR = person('Can Demir', 'can', '240', { staysLate: 0.4 });
export const DEMO_ACCOUNTANT = person('Nur Aksoy', 'nur', '0');

export const DEMO_STAFF = [
  DEMO_EMPLOYEE,
  DEMO_SUPERVISOR,
  person('Elif Şahin', 'elif', '210', { absence: { kind: 'leave', from: -1, to: 3 } }),
  person('Murat Öz', 'murat', '220', {
    zone: WORKSHOP,
    staysLate: 0.25,
    absence: { kind: 'sick', from: -7, to: -5 },
  }),
  person('Zeynep Kaya', 'zeynep', '187.50', { zone: WORKSHOP, staysLate: 0.15 }),
  person('İbrahim Çelik', 'ibrahim', '195', { zone: WORKSHOP, staysLate: 0.1, usesKiosk: true }),
  person('Burak Aydın', 'burak', '150', { patternDay: 0 }),
  person('Derya Koç', 'derya', '150', { patternDay: 1 }),
  person('Kemal Arslan', 'kemal', '150', { patternDay: 2 }),
  person('Okan Güneş', 'okan', '150', { patternDay: 3 }),
];
