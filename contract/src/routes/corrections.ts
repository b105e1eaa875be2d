import { defineRoutes } from '../route';

export const correctionsRoutes = defineRoutes({});
