import { Button } from '@windoor/web-ui/button';
import { Dialog } from '@windoor/web-ui/dialog';
import { Notice } from '@windoor/web-ui/notice';
import { Menu } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { SignOutButton } from '@/features/account/sign-out-button';
import { useAdmin } from '@/lib/account';
import { useT } from '@/lib/i18n';
import { BrandMark } from './brand-mark';
import { CommandPalette } from './command-palette';
import { Navigation } from './navigation';
import { Preferences } from './preferences';
import { useLiveUpdates } from './use-live-updates';

export function Frame({ children }: { children: ReactNode }) {
  const t = useT();
  const { user, manufacturer } = useAdmin();
  const live = useLiveUpdates();
  const [drawerOpen, setDrawerOpen] = useState(false);
  const closeDrawer = () => setDrawerOpen(false);
  return (
    <div className="lg:pl-60 print:pl-0">
      <aside className="bg-surface fixed inset-y-0 left-0 flex w-60 flex-col border-r max-lg:hidden print:hidden">
        <div className="flex h-16 shrink-0 items-center border-b px-5">
          <BrandMark name={manufacturer.name} caption={t('shell.console')} />
        </div>
        <div className="flex-1 overflow-y-auto p-3">
          <Navigation />
        </div>
        <div className="border-t px-6 py-4">
          <p className="truncate text-sm font-semibold">{user.displayName}</p>
          <p className="text-muted truncate text-xs">{user.email ?? user.phone}</p>
        </div>
      </aside>
      {drawerOpen && (
        <Dialog
          placement="drawer"
          title={manufacturer.name}
          closeLabel={t('common.close')}
          onClose={closeDrawer}
        >
          <Navigation onNavigate={closeDrawer} />
        </Dialog>
      )}
      <header className="bg-surface sticky top-0 z-30 flex h-16 items-center border-b px-3 print:hidden">
        <Button
          variant="ghost"
          size="icon"
          className="lg:hidden"
          aria-label={t('shell.menu')}
          onClick={() => setDrawerOpen(true)}
        >
          <Menu aria-hidden />
        </Button>
        <CommandPalette />
        <div className="ml-auto flex">
          <Preferences />
          <SignOutButton />
        </div>
      </header>
      <main className="space-y-4 p-4 sm:p-6">
        {!live && <Notice tone="amber">{t('shell.reconnecting')}</Notice>}
        {children}
      </main>
    </div>
  );
}
