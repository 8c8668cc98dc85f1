import { DEFAULT_TIME_ZONE, ORGANISATION_TYPES, ROLES } from '@windoor/domain';
import { DEFAULT_BRAND_COLOR } from '@windoor/presets/tokens';
import { type AnyPgColumn, boolean, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  freeText,
  instant,
  MANUFACTURER,
  now,
  ORG,
  PUBLIC_STORE,
  readableWhen,
  systemOnly,
  writableWhen,
} from './columns';

export const organisationType = pgEnum('organisation_type', ORGANISATION_TYPES);
export const userRole = pgEnum('user_role', ROLES);

export const organisations = pgTable(
  'organisations',
  {
    id: uuid().primaryKey().defaultRandom(),
    type: organisationType().notNull(),
    name: text().notNull(),
    slug: text().notNull().unique(),
    manufacturerId: uuid().references((): AnyPgColumn => organisations.id),
    brandColor: text().notNull().default(DEFAULT_BRAND_COLOR),
    logoUrl: text(),
    timeZone: text().notNull().default(DEFAULT_TIME_ZONE),
    city: freeText(),
    address: freeText(),
    phone: text(),
    createdAt: now(),
  },
  (table) => [
    index().on(table.manufacturerId),
    writableWhen(`id = ${ORG} or manufacturer_id = ${ORG}`),
    readableWhen(`id = ${MANUFACTURER} or id = ${PUBLIC_STORE}`),
  ],
);

export const organisationId = () =>
  uuid()
    .notNull()
    .references(() => organisations.id);

export const credentials = pgTable(
  'credentials',
  {
    authUid: uuid().primaryKey().defaultRandom(),
    passwordHash: text().notNull(),
  },
  () => [systemOnly()],
);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    authUid: uuid()
      .notNull()
      .references(() => credentials.authUid),
    orgId: uuid().references(() => organisations.id),
    role: userRole(),
    displayName: text().notNull(),
    phone: text().unique(),
    email: text().unique(),
    active: boolean().notNull().default(true),
    createdAt: now(),
  },
  (table) => [index().on(table.orgId), writableWhen(`org_id = ${ORG}`)],
);

export const userId = () => uuid().references(() => users.id);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: userId().notNull(),
    expiresAt: instant().notNull(),
    createdAt: now(),
  },
  (table) => [index().on(table.userId), systemOnly()],
);

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: organisationId(),
    issuerOrgId: organisationId(),
    role: userRole().notNull(),
    codeHash: text().notNull().unique(),
    expiresAt: instant().notNull(),
    usedById: userId(),
    createdAt: now(),
  },
  () => [writableWhen(`org_id = ${ORG} or issuer_org_id = ${ORG}`)],
);

export const setupLinks = pgTable(
  'setup_links',
  { tokenHash: text().primaryKey(), createdAt: now() },
  () => [systemOnly()],
);
