import { Button } from '@windoor/web-ui/button';
import { Dialog } from '@windoor/web-ui/dialog';
import { Input } from '@windoor/web-ui/input';
import { Command } from 'cmdk';
import { Search } from 'lucide-react';
import { useRouter } from 'next/navigation';
import { useEffect, useState } from 'react';
import { useT } from '@/lib/i18n';
import { mayLeave } from '@/lib/leave-guard';
import { DESTINATIONS } from './destinations';

export function CommandPalette() {
  const t = useT();
  const router = useRouter();
  const [open, setOpen] = useState(false);

  useEffect(() => {
    const openOnShortcut = (event: KeyboardEvent) => {
      if (event.key !== 'k' || !(event.metaKey || event.ctrlKey)) return;
      event.preventDefault();
      setOpen(true);
    };
    document.addEventListener('keydown', openOnShortcut);
    return () => document.removeEventListener('keydown', openOnShortcut);
  }, []);

  function go(href: string) {
    setOpen(false);
    if (mayLeave()) router.push(href);
  }

  return (
    <>
      <Button variant="ghost" className="px-3 font-normal" onClick={() => setOpen(true)}>
        <Search aria-hidden />
        <span className="max-sm:sr-only">{t('shell.goTo')}</span>
        <kbd className="rounded border px-1.5 font-sans text-xs max-lg:hidden">Ctrl K</kbd>
      </Button>
      {open && (
        <Dialog
          title={t('shell.goTo')}
          closeLabel={t('common.close')}
          onClose={() => setOpen(false)}
        >
          <Command label={t('common.search')}>
            <Command.Input asChild>
              <Input placeholder={t('common.search')} />
            </Command.Input>
            <Command.List className="mt-3">
              <Command.Empty className="text-muted p-3 text-sm">{t('shell.noPage')}</Command.Empty>
              {DESTINATIONS.map(({ key, href, icon: Icon }) => (
                <Command.Item
                  key={key}
                  keywords={[key]}
                  onSelect={() => go(href)}
                  className="rounded-control aria-selected:bg-tint aria-selected:text-accent flex h-11 cursor-pointer items-center gap-3 px-3 text-sm"
                >
                  <Icon aria-hidden className="size-4" />
                  {t(`shell.nav.${key}`)}
                </Command.Item>
              ))}
            </Command.List>
          </Command>
        </Dialog>
      )}
    </>
  );
}
