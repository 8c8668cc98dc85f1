import { Piscina } from 'piscina';

// Hashing on the main thread would stall every other request.
const workers = new Piscina({
  filename: new URL('./password-worker.mjs', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 10_000,
});

export const hashPassword = (password: string) =>
  workers.run(password, { name: 'hash' }) as Promise<string>;

/** With no hash it takes just as long, so that timing does not tell which accounts exist. */
export async function passwordMatches(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  if (passwordHash)
    return workers.run([password, passwordHash], { name: 'matches' }) as Promise<boolean>;
  await hashPassword(password);
  return false;
}
