import { defineRoutes } from '../route';

export const marketingRoutes = defineRoutes({});
