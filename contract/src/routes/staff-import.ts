import { defineRoutes } from '../route';

export const staffImportRoutes = defineRoutes({});
