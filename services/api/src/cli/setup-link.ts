import { createDatabase, type Database } from '../db/database';
import { issueSetupLink } from '../features/setup/setup';
import type { Settings } from './settings';
import { withEngine } from './with-engine';

export const newSetupUrl = async (database: Database, publicUrl: string) =>
  `${publicUrl}/console/setup?token=${await issueSetupLink(database)}`;

export const printSetupLinks = ({ location, publicUrl, host, port, count }: Settings) =>
  withEngine(location, async ({ pool }) => {
    const database = createDatabase(pool);
    for (let printed = 0; printed < count; printed++)
      console.log(await newSetupUrl(database, publicUrl ?? `http://${host}:${port}`));
  });
