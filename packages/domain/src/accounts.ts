export const STORE_ROLES = ['salesperson', 'store_manager'] as const;
export const ROLES = [...STORE_ROLES, 'mfr_admin'] as const;
export type Role = (typeof ROLES)[number];

export const ORGANISATION_TYPES = ['manufacturer', 'store'] as const;

/** Whoever is trying to do something. */
export interface Actor {
  id: string;
  role: Role;
}

export const INVITE_VALID_DAYS = 7;
