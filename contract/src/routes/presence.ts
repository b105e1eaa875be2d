import { defineRoutes } from '../route';

export const presenceRoutes = defineRoutes({});
