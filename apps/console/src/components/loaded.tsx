import { Button } from '@windoor/web-ui/button';
import { EmptyState } from '@windoor/web-ui/empty-state';
import { SkeletonRows } from '@windoor/web-ui/skeleton';
import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { explainError } from '@/lib/api';
import { useT } from '@/lib/i18n';

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** A skeleton, then the content, or else what went wrong and a way to try again. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  const t = useT();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <SkeletonRows label={t('common.loading')} />;
  return (
    <EmptyState
      icon={TriangleAlert}
      title={explainError(query.error, t)}
      action={
        <Button variant="secondary" onClick={() => query.refetch()}>
          {t('common.retry')}
        </Button>
      }
    />
  );
}

interface LoadMoreProps {
  query: { hasNextPage: boolean; isFetchingNextPage: boolean; fetchNextPage: () => unknown };
}

export function LoadMore({ query }: LoadMoreProps) {
  const t = useT();
  if (!query.hasNextPage) return null;
  return (
    <div className="flex justify-center border-t p-3">
      <Button variant="ghost" busy={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
        {t('shell.showMore')}
      </Button>
    </div>
  );
}
