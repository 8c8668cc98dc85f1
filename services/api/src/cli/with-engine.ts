import { type Engine, type EngineLocation, openEngine } from '../db/engine';
import { migrate } from '../db/migrate';
import { paths } from '../paths';

/** Runs a command on a migrated database, and closes it whatever happens. */
export async function withEngine(
  location: EngineLocation,
  command: (engine: Engine) => Promise<void>,
): Promise<void> {
  const engine = await openEngine(location);
  try {
    await migrate(engine.pool, paths.migrations);
    await command(engine);
  } finally {
    await engine.close();
  }
}
