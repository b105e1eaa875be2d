import { defineRoutes } from '../route';

export const schedulesRoutes = defineRoutes({});
