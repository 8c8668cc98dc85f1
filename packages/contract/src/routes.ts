import { accountRoutes } from './resources/accounts';
import { catalogueRoutes } from './resources/catalogue';
import { leadRoutes } from './resources/leads';
import { mediaRoutes } from './resources/media';
import { orderRoutes } from './resources/orders';
import { publicRoutes } from './resources/public';
import { quoteRoutes } from './resources/quotes';
import { setupRoutes } from './resources/setup';
import { staffRoutes } from './resources/staff';
import { figureRoutes } from './resources/figures';
import { storeRoutes } from './resources/stores';

/** Every call of the API. The server, the client and the OpenAPI description are built from it. */
export const routes = {
  ...accountRoutes,
  ...catalogueRoutes,
  ...leadRoutes,
  ...mediaRoutes,
  ...orderRoutes,
  ...publicRoutes,
  ...quoteRoutes,
  ...setupRoutes,
  ...staffRoutes,
  ...figureRoutes,
  ...storeRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
