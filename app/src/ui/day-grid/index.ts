export { DayGrid } from './day-grid';
export type { GridContent, GridPlace, GridTotal } from './layout';
export { SidePanel } from './side-panel';
