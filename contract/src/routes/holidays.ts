import { defineRoutes } from '../route';

export const holidaysRoutes = defineRoutes({});
