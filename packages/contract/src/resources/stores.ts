import { defineRoutes } from '../route';

export const storeRoutes = defineRoutes({});
