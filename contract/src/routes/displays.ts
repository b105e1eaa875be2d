import { defineRoutes } from '../route';

export const displaysRoutes = defineRoutes({});
