export { LockedNotice, NoScheduleNotice } from './notices';
export { PeriodPicker } from './period-picker';
export { usePeriod, type ShownPeriod } from './use-period';
