export const DEMO_DOMAIN = 'demo.example';

export interface DemoPerson {
  name: string;
  email: string;
  hourlyRate: string;
  /** How often they stay on after hours, from 0 to 1. */
  staysLate: number;
}

function person(name: string, mailbox: string, hourlyRate: string, staysLate: number): DemoPerson {
  return { name, email: `${mailbox}@${DEMO_DOMAIN}`, hourlyRate, staysLate };
}

export const DEMO_MANAGER = person('Meral Yılmaz', 'meral', '320', 0);
export const DEMO_EMPLOYEE = person('Ayşe Işık', 'ayse', '200', 0.3);

export const DEMO_STAFF = [
  DEMO_EMPLOYEE,
  person('Can Demir', 'can', '240', 0.4),
  person('Elif Şahin', 'elif', '210', 0),
  person('Murat Öz', 'murat', '220', 0.25),
  person('Zeynep Kaya', 'zeynep', '187.50', 0.15),
  person('İbrahim Çelik', 'ibrahim', '195', 0.1),
];

export const DEMO_ZONES = [
  { name: 'Depo', lat: 41.0082, lng: 28.9784, radiusM: 120 },
  { name: 'Atölye', lat: 41.0256, lng: 28.9741, radiusM: 100 },
] as const;
