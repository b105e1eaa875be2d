export type Withheld =
  | 'not_asked'
  /** Refused, but the system will ask again. */
  | 'denied'
  /** Refused, and only the system's settings can change that. */
  | 'blocked';

export type DevicePermission = Withheld | 'granted' | 'unavailable';
