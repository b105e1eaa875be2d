import type { Feature } from '../../../feature';
import {
  getCalendarAddress,
  issueCalendarAddress,
  revokeCalendarAddress,
} from './calendar-address';
import { getCalendar } from './get-calendar';

export const calendarFeature: Feature = {
  useCases: { getCalendarAddress, issueCalendarAddress, revokeCalendarAddress, getCalendar },
};

export { endCalendarAddresses } from './calendar-address';
