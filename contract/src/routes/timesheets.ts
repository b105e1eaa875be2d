import { defineRoutes } from '../route';

export const timesheetsRoutes = defineRoutes({});
