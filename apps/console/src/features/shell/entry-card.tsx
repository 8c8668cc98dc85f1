import { Card } from '@windoor/web-ui/card';
import type { ReactNode } from 'react';
import { useT } from '@/lib/i18n';
import { BrandMark } from './brand-mark';
import { Preferences } from './preferences';

interface EntryCardProps {
  title: string;
  description?: string;
  children: ReactNode;
}

/** The frame of every page that comes before the dashboard. */
export function EntryCard({ title, description, children }: EntryCardProps) {
  const t = useT();
  return (
    <main className="mx-auto flex min-h-dvh max-w-md flex-col justify-center gap-5 p-4">
      <div className="flex items-center justify-between">
        <BrandMark name={t('common.productName')} caption={t('shell.console')} />
        <Preferences />
      </div>
      <Card className="flex flex-col gap-5 p-6 shadow-sm sm:p-8">
        <div>
          <h1 className="text-2xl font-bold">{title}</h1>
          {description && <p className="text-muted mt-1.5 text-sm">{description}</p>}
        </div>
        {children}
      </Card>
    </main>
  );
}
