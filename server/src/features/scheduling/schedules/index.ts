export { changeHours } from './change-hours';
export { changeSchedules } from './change-schedules';
export { loadSchedules } from './load-schedules';
export { findOverlaps, reachOfChange } from './overlaps';
export { ownedBy, plansWhere, savePlans } from './plan-rows';
