export { DayGrid } from './day-grid';
export type { GridEditing } from './editing';
export type { GridKeyEvent } from './keys';
export {
  samePlace,
  type GridContent,
  type GridPlace,
  type GridRange,
  type GridTotal,
  type GridUpdates,
} from './layout';
export { SidePanel } from './side-panel';
