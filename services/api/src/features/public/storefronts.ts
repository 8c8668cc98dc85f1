import type { enquiryInput } from '@windoor/contract';
import { dayOf } from '@windoor/domain';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import { narrowScope, type Tx } from '../../db/database';
import { one } from '../../db/queries';
import { leads, organisations } from '../../db/schema';
import type { Context } from '../context';
import { setDueDate } from '../leads/follow-ups';
import { insertLead, recordLeadEvent } from '../leads/records';

const brands = alias(organisations, 'brands');

export const readStorefront = async (tx: Tx, whichStore: SQL) =>
  one(
    await tx
      .select({ store: organisations, brand: brands })
      .from(organisations)
      .innerJoin(brands, eq(brands.id, organisations.manufacturerId))
      .where(whichStore),
  );

export const storefrontBySlug = (tx: Tx, slug: string) =>
  readStorefront(tx, eq(organisations.slug, slug));

export async function listStorefronts(tx: Tx, slug: string) {
  const brand = one(
    await tx
      .select()
      .from(organisations)
      .where(and(eq(organisations.slug, slug), eq(organisations.type, 'manufacturer'))),
  );
  return {
    brand,
    stores: await tx
      .select()
      .from(organisations)
      .where(eq(organisations.manufacturerId, brand.id))
      .orderBy(organisations.city, organisations.name),
  };
}

/** Joins the phone's open lead and makes it due today, or else starts a new lead. */
export async function receiveEnquiry(
  context: Context,
  slug: string,
  { name, phone, address, wish }: z.output<typeof enquiryInput>,
): Promise<null> {
  const { tx, now } = context;
  const { store, brand } = await storefrontBySlug(tx, slug);
  await narrowScope(tx, { orgId: store.id });
  const known = await tx
    .select()
    .from(leads)
    .where(and(eq(leads.storeId, store.id), eq(leads.phone, phone)))
    .orderBy(desc(leads.createdAt))
    .for('no key update');
  const open = known.find(({ status }) => status !== 'won' && status !== 'lost');
  const today = dayOf(now, brand.timeZone);
  if (open && open.nextFollowUp !== today) await setDueDate({ ...context, today }, open, today);
  const lead =
    open ??
    (await insertLead(
      context,
      {
        id: crypto.randomUUID(),
        storeId: store.id,
        name,
        phone,
        address,
        source: 'customer_page',
        duplicateOf: known.at(-1)?.id,
      },
      null,
    ));
  const note = (open ? [name, address, wish] : [wish]).filter(Boolean).join('\n');
  await recordLeadEvent(context, lead, { kind: 'enquiry', actorId: null, note });
  return null;
}
