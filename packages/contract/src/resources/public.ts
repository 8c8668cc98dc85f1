import { ORDER_STATUSES, QUOTE_STATUSES } from '@windoor/domain';
import { z } from 'zod';
import { day, decimal, id, instant, name, note, phone, text } from '../fields';
import { orRefuse } from '../issues';
import { defineRoutes, NOTHING } from '../route';
import { organisation } from './accounts';
import { pricedQuote } from './quotes';

export const publicBrand = organisation.pick({
  name: true,
  slug: true,
  brandColor: true,
  logoUrl: true,
  timeZone: true,
});
export const storeContact = organisation.pick({
  name: true,
  slug: true,
  city: true,
  address: true,
  phone: true,
});

export const storefront = z.object({ brand: publicBrand, store: storeContact });
export type Storefront = z.output<typeof storefront>;

export const publicOrder = z.object({
  id,
  number: z.string(),
  status: z.enum(ORDER_STATUSES),
  revision: z.int(),
  total: decimal,
  paidAmount: decimal,
  deliveryDate: day.nullable(),
  steps: z.array(z.object({ status: z.enum(ORDER_STATUSES), at: instant })),
});

/** Links get forwarded, so this holds no phone or address of the customer. */
export const publicQuote = storefront.extend({
  ...pricedQuote.shape,
  number: z.string(),
  version: z.int(),
  status: z.enum(QUOTE_STATUSES),
  customerName: z.string(),
  note: z.string(),
  validUntil: day,
  sentAt: instant,
  acceptedAt: instant.nullable(),
  acceptedByName: z.string().nullable(),
  order: publicOrder.nullable(),
});
export type PublicQuote = z.output<typeof publicQuote>;

export const acceptanceInput = z.object({ name: text(100).optional() });

export const enquiryInput = z.object({
  name,
  phone,
  address: text(200).optional(),
  wish: note.optional(),
  consent: z.boolean().refine((given) => given, orRefuse({ code: 'consent_required' })),
});

const byToken = z.object({ token: text(100) });
const bySlug = z.object({ slug: text(100) });

export const publicRoutes = defineRoutes({
  getPublicQuote: {
    method: 'GET',
    path: '/api/v1/public/quotes/:token',
    summary: 'Read a shared quote and its order. An older version answers 410',
    access: 'public',
    params: byToken,
    answer: { data: publicQuote },
  },
  getPublicQuoteContact: {
    method: 'GET',
    path: '/api/v1/public/quotes/:token/contact',
    summary: 'Read whom to contact about a link, also when its version is outdated',
    access: 'public',
    params: byToken,
    answer: { data: storefront },
  },
  acceptPublicQuote: {
    method: 'POST',
    path: '/api/v1/public/quotes/:token/accept',
    summary: 'Accept a shared quote. Repeating it succeeds',
    access: 'public',
    params: byToken,
    body: acceptanceInput.nullish(),
    answer: { data: publicQuote },
  },
  getStorefront: {
    method: 'GET',
    path: '/api/v1/public/stores/:slug',
    summary: "Read a store's public page",
    access: 'public',
    params: bySlug,
    answer: { data: storefront },
  },
  sendEnquiry: {
    method: 'POST',
    path: '/api/v1/public/stores/:slug/enquiries',
    summary: 'Send an enquiry to a store. The answer is the same whether or not the phone is known',
    access: 'public',
    params: bySlug,
    body: enquiryInput,
    answer: NOTHING,
  },
  listPublicStores: {
    method: 'GET',
    path: '/api/v1/public/manufacturers/:slug',
    summary: "List a manufacturer's stores",
    access: 'public',
    params: bySlug,
    answer: { data: z.object({ brand: publicBrand, stores: z.array(storeContact) }) },
  },
});
