import { defineRoutes } from '../route';

export const messagesRoutes = defineRoutes({});
