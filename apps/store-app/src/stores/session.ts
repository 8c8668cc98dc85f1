import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Account, Organisation, Session, User } from '@windoor/contract';
import { type Actor, type Day, dayOf } from '@windoor/domain';
import { useMemo } from 'react';
import { create } from 'zustand';
import { defaultServer } from '@/platform/network';
import { readToken, writeToken } from '@/platform/token-storage';

const SERVER_KEY = 'server';
const ACCOUNT_KEY = 'account:v1';

interface SessionState {
  server: string;
  /** Null when signed out. */
  token: string | null;
  /** Outlives a sign-out in memory, so that screens on their way out can still render. */
  account: Account | null;
}

export const useSession = create<SessionState>(() => ({
  server: defaultServer(),
  token: null,
  account: null,
}));

export async function restoreSession(): Promise<void> {
  const [server, account, token] = await Promise.all([
    AsyncStorage.getItem(SERVER_KEY),
    AsyncStorage.getItem(ACCOUNT_KEY),
    readToken(),
  ]);
  if (server) useSession.setState({ server });
  if (account && token) useSession.setState({ token, account: JSON.parse(account) as Account });
}

export async function setServer(server: string): Promise<void> {
  await AsyncStorage.setItem(SERVER_KEY, server);
  useSession.setState({ server });
}

export async function setAccount(account: Account): Promise<void> {
  const stored = JSON.stringify(account);
  if (stored === JSON.stringify(useSession.getState().account)) return;
  await AsyncStorage.setItem(ACCOUNT_KEY, stored);
  useSession.setState({ account });
}

export async function startSession({ token, ...account }: Session): Promise<void> {
  await AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
  await writeToken(token);
  useSession.setState({ token, account });
}

export async function endSession(): Promise<void> {
  useSession.setState({ token: null });
  await Promise.all([writeToken(null), AsyncStorage.removeItem(ACCOUNT_KEY)]);
}

export type Area = 'signed_out' | 'joining' | 'store' | 'manufacturer';

/** The part of the app that is open to this user. */
export const useArea = (): Area =>
  useSession(({ token, account }) => {
    if (!token || !account) return 'signed_out';
    if (!account.user.role) return 'joining';
    return account.user.role === 'mfr_admin' ? 'manufacturer' : 'store';
  });

export interface Member {
  user: User;
  organisation: Organisation;
  manufacturer: Organisation;
  actor: Actor;
  timeZone: string;
}

export function memberOf(account: Account | null): Member {
  if (!account?.user.role || !account.organisation || !account.manufacturer) {
    throw new Error('Only members of an organisation reach this screen');
  }
  const { user, organisation, manufacturer } = account;
  const actor = { id: user.id, role: account.user.role };
  return { user, organisation, manufacturer, actor, timeZone: manufacturer.timeZone };
}

export function useMember(): Member {
  const account = useSession((state) => state.account);
  return useMemo(() => memberOf(account), [account]);
}

export const useToday = (): Day => dayOf(new Date(), useMember().timeZone);

/** Queues, caches and working copies belong to one user on one server. */
export const ownerOf = ({ server, account }: SessionState) => `${account?.user.id ?? ''}@${server}`;
