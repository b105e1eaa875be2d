import { defineRoutes } from '../route';

export const payRulesRoutes = defineRoutes({});
