export { changeSchedules } from './change-schedules';
export { loadSchedules } from './load-schedules';
export { dropPlan, ownedBy, ownersOf, plansWhere, putPlans, type Owners } from './plan-rows';
