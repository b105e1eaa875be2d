import { defineRoutes } from '../route';

export const reviewRoutes = defineRoutes({});
