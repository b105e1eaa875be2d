export { BlockFields } from './block-fields';
export { DayHours } from './day-hours';
export { DaysEditor } from './days-editor';
export {
  describeBreaks,
  describeEachDay,
  describeHours,
  describeWeeklyHours,
  isWholeWeeks,
  summariseDays,
} from './describe-days';
export { fromMondayFirst, mondayOf, toMondayFirst } from './monday-first';
export { dayStrings } from './strings';
export { typedBlocks, USUAL_BLOCK } from './typed-blocks';
export { WeekendNotice } from './weekend-notice';
export { DayChips } from './day-chips';
export { NightNotice } from './night-notice';
export { usePlaceOf } from './use-place-of';
