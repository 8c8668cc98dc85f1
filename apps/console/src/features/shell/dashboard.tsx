'use client';

import type { ReactNode } from 'react';
import { Loaded } from '@/components/loaded';
import { JoinPage } from '@/features/account/join-page';
import { SignInPage } from '@/features/account/sign-in-page';
import { StoreUserPage } from '@/features/account/store-user-page';
import { AdminContext, useAccount } from '@/lib/account';
import { Frame } from './frame';

/** Lets manufacturer admins in. Signing in happens in place, so a deep link survives it. */
export function Dashboard({ children }: { children: ReactNode }) {
  return (
    <Loaded query={useAccount()}>
      {(account) => {
        if (!account) return <SignInPage />;
        const { user, manufacturer } = account;
        if (!manufacturer) return <JoinPage />;
        if (user.role !== 'mfr_admin') return <StoreUserPage />;
        return (
          <AdminContext value={{ user, manufacturer }}>
            <Frame>{children}</Frame>
          </AdminContext>
        );
      }}
    </Loaded>
  );
}
