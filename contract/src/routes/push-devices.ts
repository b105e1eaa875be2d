import { defineRoutes } from '../route';

export const pushDevicesRoutes = defineRoutes({});
