import { cn } from '@windoor/web-ui/cn';
import Link from 'next/link';
import { usePathname } from 'next/navigation';
import { useT } from '@/lib/i18n';
import { useApiQuery } from '@/lib/queries';
import { DESTINATIONS } from './destinations';

const MAX_BADGE = 20;

function WaitingOrders() {
  const { data: page } = useApiQuery('listOrders', {
    query: { status: 'submitted', limit: MAX_BADGE },
  });
  if (!page?.data.length) return null;
  return (
    <span className="bg-accent text-on-accent ml-auto rounded-full px-2 py-0.5 text-xs font-bold">
      {page.data.length}
      {page.meta.nextCursor && '+'}
    </span>
  );
}

export function Navigation({ onNavigate }: { onNavigate?: () => void }) {
  const t = useT();
  const section = `/${usePathname().split('/')[1] ?? ''}`;
  return (
    <nav aria-label={t('shell.menu')} className="flex flex-col gap-1">
      {DESTINATIONS.map(({ key, href, icon: Icon }) => (
        <Link
          key={key}
          href={href}
          onClick={onNavigate}
          aria-current={href === section ? 'page' : undefined}
          className={cn(
            'rounded-control flex h-11 items-center gap-3 px-3 text-sm font-medium transition',
            href === section ? 'bg-tint text-accent' : 'text-grey hover:bg-grey-tint',
          )}
        >
          <Icon aria-hidden className="size-5" />
          {t(`shell.nav.${key}`)}
          {key === 'orders' && <WaitingOrders />}
        </Link>
      ))}
    </nav>
  );
}
