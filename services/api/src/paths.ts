import { fileURLToPath } from 'node:url';

/** This file and the bundle both lie one folder below the package. */
const fromPackage = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const paths = {
  migrations: fromPackage('migrations'),
  storeApp: fromPackage('../../apps/store-app/dist'),
  console: fromPackage('../../apps/console/out'),
  customerSite: fromPackage('../../apps/customer-site'),
};
