import { defineRoutes } from '../route';

export const periodLockRoutes = defineRoutes({});
