import { defineRoutes } from '../route';

export const templateRoutes = defineRoutes({});
