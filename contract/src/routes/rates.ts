import { defineRoutes } from '../route';

export const ratesRoutes = defineRoutes({});
