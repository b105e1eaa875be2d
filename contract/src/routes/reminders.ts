import { defineRoutes } from '../route';

export const remindersRoutes = defineRoutes({});
