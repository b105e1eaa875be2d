import { defineRoutes } from '../route';

export const accountRoutes = defineRoutes({});
