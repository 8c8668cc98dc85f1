import { z } from 'zod';
import { byId } from '../fields';
import { defineRoutes, MANUFACTURER } from '../route';
import { organisation } from './accounts';
import { storeInput } from './setup';

export const store = organisation.extend({ hasManager: z.boolean() });
export type Store = z.output<typeof store>;

export const storeRoutes = defineRoutes({
  listStores: {
    method: 'GET',
    path: '/api/v1/stores',
    summary: "List the manufacturer's stores",
    access: MANUFACTURER,
    answer: { data: z.array(store) },
  },
  saveStore: {
    method: 'PUT',
    path: '/api/v1/stores/:id',
    summary: 'Create a store, or change its name and contact details',
    access: MANUFACTURER,
    params: byId,
    body: storeInput,
    answer: { data: organisation },
  },
});
