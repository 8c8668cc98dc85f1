import { useQuery } from '@tanstack/react-query';
import { ApiError } from '@windoor/client';
import type { Account, Organisation, User } from '@windoor/contract';
import { type Day, dayOf } from '@windoor/domain';
import { createContext, use } from 'react';
import { ACCOUNT_KEY, api, setAccount } from './api';

async function readAccount(): Promise<Account | null> {
  try {
    return await api.getAccount();
  } catch (error) {
    if (error instanceof ApiError && error.problem.code === 'not_signed_in') return null;
    throw error;
  }
}

/** `data` is null when nobody is signed in. */
export const useAccount = () => useQuery({ queryKey: [ACCOUNT_KEY], queryFn: readAccount });

export async function signOut(): Promise<void> {
  await api.logout();
  setAccount(null);
}

export interface Admin {
  user: User;
  manufacturer: Organisation;
}

export const AdminContext = createContext<Admin | null>(null);

export function useAdmin(): Admin {
  const admin = use(AdminContext);
  if (!admin) throw new Error('useAdmin belongs inside the dashboard layout');
  return admin;
}

export const useToday = (): Day => dayOf(new Date(), useAdmin().manufacturer.timeZone);
