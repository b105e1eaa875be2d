export { changeHours } from './change-hours';
export { changeSchedules } from './change-schedules';
export { loadHours, loadSchedules } from './load-schedules';
export { findOverlaps, reachOfChange } from './overlaps';
export { ownedBy, plansWhere, savePlans } from './plan-rows';
export { isLeaveInForce, readLeaveInForce } from './read-leave-in-force';
