import { accountRoutes } from './accounts';
import { catalogueRoutes } from './catalogue';
import { leadRoutes } from './leads';
import { mediaRoutes } from './media';
import { orderRoutes } from './orders';
import { publicRoutes } from './public';
import { quoteRoutes } from './quotes';
import { setupRoutes } from './setup';

export const resources = [
  accountRoutes,
  catalogueRoutes,
  leadRoutes,
  mediaRoutes,
  orderRoutes,
  publicRoutes,
  quoteRoutes,
  setupRoutes,
];
