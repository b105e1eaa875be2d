import type { Feature } from '../../../feature';
import { addHoliday, addHolidays, removeHoliday } from './change-holidays';
import { listHolidays } from './list-holidays';
import { listHolidayPlaces } from './list-holiday-places';
import { proposeHolidays } from './propose-holidays';

export const holidaysFeature: Feature = {
  useCases: {
    listHolidays,
    addHoliday,
    addHolidays,
    removeHoliday,
    listHolidayPlaces,
    proposeHolidays,
  },
};

export { loadHolidays } from './list-holidays';
