import type { Organisation, SeriesRecord, User } from '@windoor/contract';
import { DEFAULT_TIME_ZONE, OPENINGS, type Role } from '@windoor/domain';

let idCount = 0;
export const nextId = (): string =>
  `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;

const manufacturer: Organisation = {
  id: nextId(),
  type: 'manufacturer',
  name: 'Test Windows',
  slug: 'test-windows',
  manufacturerId: null,
  brandColor: '#4f52e8',
  logoUrl: null,
  timeZone: DEFAULT_TIME_ZONE,
  city: '',
  address: '',
  phone: null,
  createdAt: '2027-01-01T00:00:00.000Z',
};

const store: Organisation = {
  ...manufacturer,
  id: nextId(),
  type: 'store',
  name: 'Test Store',
  slug: 'test-store',
  manufacturerId: manufacturer.id,
};

function seededUser(name: string, role: Role | null, organisation: Organisation | null) {
  const id = nextId();
  return {
    id,
    authUid: id,
    orgId: organisation?.id ?? null,
    role,
    displayName: name,
    phone: null,
    email: `${name}@stand-in.test`,
    active: true,
  } satisfies User;
}

const series: SeriesRecord = {
  id: nextId(),
  manufacturerId: manufacturer.id,
  name: 'Series 70',
  unitPricePerM2: '500.00',
  minBillableM2: '1.00',
  colours: ['White'],
  swatches: {},
  openings: [...OPENINGS],
  openingSurcharges: {},
  options: [],
  fittingGapMm: 0,
  maxSashWidthMm: null,
  maxSashHeightMm: null,
  active: true,
  revision: 1,
  bomItems: [],
};

/** What every stand-in starts with. A seeded user signs in by e-mail, with any password. */
export const SEED = {
  manufacturer,
  store,
  series,
  /** Makes the newcomer a salesperson of the store. */
  inviteCode: 'WELCOME',
  users: {
    admin: seededUser('admin', 'mfr_admin', manufacturer),
    manager: seededUser('manager', 'store_manager', store),
    salesperson: seededUser('salesperson', 'salesperson', store),
    newcomer: seededUser('newcomer', null, null),
  },
};

/** The fixed token that signing in gives this user. */
export const tokenOf = (user: Pick<User, 'id'>): string => `stand-in.${user.id}`;
