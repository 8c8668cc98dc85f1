import { accountRoutes } from './accounts';
import { catalogueRoutes } from './catalogue';
import { figureRoutes } from './figures';
import { leadRoutes } from './leads';
import { mediaRoutes } from './media';
import { orderRoutes } from './orders';
import { publicRoutes } from './public';
import { quoteRoutes } from './quotes';
import { setupRoutes } from './setup';
import { storeRoutes } from './stores';

export const resources = [
  accountRoutes,
  catalogueRoutes,
  figureRoutes,
  leadRoutes,
  mediaRoutes,
  orderRoutes,
  publicRoutes,
  quoteRoutes,
  setupRoutes,
  storeRoutes,
];
