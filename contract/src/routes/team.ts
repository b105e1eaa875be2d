import { defineRoutes } from '../route';

export const teamRoutes = defineRoutes({});
