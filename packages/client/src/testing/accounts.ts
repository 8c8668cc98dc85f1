import { type Account, normaliseIdentifier, type User } from '@windoor/contract';
import { refuse } from '@windoor/domain';
import type { Handlers } from './memory';
import { SEED, tokenOf } from './seed';

export const accountOf = (user: User): Account => ({
  user,
  organisation: [SEED.store, SEED.manufacturer].find(({ id }) => id === user.orgId) ?? null,
  manufacturer: user.orgId ? SEED.manufacturer : null,
});

export const accountHandlers: Handlers = {
  login({ body }, { users }) {
    const email = normaliseIdentifier(body.identifier);
    const user = users.find((seeded) => seeded.email === email) ?? refuse('wrong_credentials');
    return { ...accountOf(user), token: tokenOf(user) };
  },
  join({ body }, { caller }) {
    if (caller().orgId) refuse('already_joined');
    if (body.code !== SEED.inviteCode) refuse('invalid_invite', { path: 'code' });
    return accountOf(Object.assign(caller(), { orgId: SEED.store.id, role: 'salesperson' }));
  },
  logout: () => null,
  getAccount: (_, { caller }) => accountOf(caller()),
  listStaff: (_, { users, caller }) => users.filter(({ orgId }) => orgId === caller().orgId),
};
