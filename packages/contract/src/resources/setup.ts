import { z } from 'zod';
import { name, phone, text } from '../fields';
import { defineRoutes } from '../route';
import { organisation, registerInput, session } from './accounts';
import { issuedInvite } from './staff';

export const storeInput = z.object({
  name,
  city: text(50).optional(),
  address: text(200).optional(),
  phone: phone.nullish(),
});

export const setupInput = z.object({
  manufacturer: z.object({ name }),
  admin: registerInput,
  store: storeInput,
  starterCatalogue: z.boolean(),
});

const byToken = z.object({ token: text(100) });

export const setupRoutes = defineRoutes({
  checkSetupLink: {
    method: 'GET',
    path: '/api/v1/setup/:token',
    summary: 'Check that a one-time set-up link is still unused',
    access: 'public',
    params: byToken,
    answer: { data: z.null() },
  },
  completeSetup: {
    method: 'POST',
    path: '/api/v1/setup/:token',
    summary: 'Create a manufacturer, its admin and its first store, and sign the admin in',
    access: 'public',
    params: byToken,
    body: setupInput,
    answer: { data: session.extend({ store: organisation, invite: issuedInvite }) },
  },
});
