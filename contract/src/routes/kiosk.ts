import { defineRoutes } from '../route';

export const kioskRoutes = defineRoutes({});
