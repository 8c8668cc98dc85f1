import type { setupInput } from '@windoor/contract';
import { refuse } from '@windoor/domain';
import type { Language } from '@windoor/locales';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import { type Database, SYSTEM, type Tx } from '../../db/database';
import { setupLinks } from '../../db/schema';
import { issueInvite } from '../accounts/invites';
import { createOrganisation } from '../accounts/organisations';
import { openSession, toOrganisation } from '../accounts/sessions';
import { createUser } from '../accounts/users';
import { writeSeries } from '../catalogue/series';
import type { Context } from '../context';
import { newToken, sha256 } from '../secrets';
import { starterCatalogue } from './starter-catalogue';

/** Returns a token that sets up one manufacturer, once. */
export async function issueSetupLink(database: Database): Promise<string> {
  const token = newToken();
  await database.transaction(SYSTEM, (tx) =>
    tx.insert(setupLinks).values({ tokenHash: sha256(token) }),
  );
  return token;
}

export async function checkSetupLink(tx: Tx, token: string): Promise<null> {
  const count = await tx.$count(setupLinks, eq(setupLinks.tokenHash, sha256(token)));
  return count > 0 ? null : refuse('invalid_setup_link');
}

export async function completeSetup(
  context: Context,
  token: string,
  input: z.output<typeof setupInput> & { passwordHash: string; language: Language },
) {
  const { tx } = context;
  const used = await tx
    .delete(setupLinks)
    .where(eq(setupLinks.tokenHash, sha256(token)))
    .returning();
  if (used.length === 0) refuse('invalid_setup_link');
  const manufacturer = await createOrganisation(tx, {
    type: 'manufacturer',
    ...input.manufacturer,
  });
  const store = await createOrganisation(tx, {
    type: 'store',
    manufacturerId: manufacturer.id,
    ...input.store,
  });
  const { displayName, identifier } = input.admin;
  const adminId = await createUser(
    tx,
    {
      displayName,
      identifier,
      passwordHash: input.passwordHash,
      orgId: manufacturer.id,
      role: 'mfr_admin',
    },
    'admin.identifier',
  );
  for (const series of input.starterCatalogue ? starterCatalogue(input.language) : []) {
    await writeSeries(tx, manufacturer.id, crypto.randomUUID(), series);
  }
  const invite = await issueInvite(context, {
    orgId: store.id,
    issuerOrgId: manufacturer.id,
    role: 'store_manager',
  });
  return { ...(await openSession(context, adminId)), store: toOrganisation(store), invite };
}
