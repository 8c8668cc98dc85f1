import { defineRoutes } from '../route';

export const figureRoutes = defineRoutes({});
