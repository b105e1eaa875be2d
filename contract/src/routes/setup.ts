import { defineRoutes } from '../route';

export const setupRoutes = defineRoutes({});
