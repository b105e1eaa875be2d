import { defineRoutes } from '../route';

export const todayRoutes = defineRoutes({});
