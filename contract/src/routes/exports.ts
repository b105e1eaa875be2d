import { defineRoutes } from '../route';

export const exportsRoutes = defineRoutes({});
