import { defineRoutes } from '../route';

export const attendanceRoutes = defineRoutes({});
