import { defineRoutes } from '../route';

export const costPreviewRoutes = defineRoutes({});
