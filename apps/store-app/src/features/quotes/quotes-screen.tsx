import { QUOTE_STATUSES, type QuoteStatus } from '@windoor/domain';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useQuotes } from '@/data';
import { useT } from '@/i18n';
import { Chips, Empty, PagedList, Screen, SearchBar } from '@/ui';
import { QuoteCard } from './quote-card';

export function QuotesScreen() {
  const t = useT();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<QuoteStatus | 'all'>('all');
  const status = filter === 'all' ? undefined : filter;
  const quotes = useQuotes({ status, q: search.trim() || undefined });
  const filters = [
    { value: 'all' as const, label: t('common.all') },
    ...QUOTE_STATUSES.map((value) => ({ value, label: t(`terms.quoteStatus.${value}`) })),
  ];
  const toLeads = { label: t('quotes.goToLeads'), onPress: () => router.navigate('/leads') };

  return (
    <Screen title={t('quotes.title')} back={false} scroll={false}>
      <PagedList
        query={quotes}
        header={
          <>
            <SearchBar value={search} onChange={setSearch} placeholder={t('quotes.search')} />
            <Chips options={filters} value={filter} onChange={setFilter} />
          </>
        }
        renderItem={(quote) => <QuoteCard quote={quote} />}
        empty={
          status || search ? (
            <Empty icon={FileText} message={t('quotes.noMatch')} />
          ) : (
            <Empty icon={FileText} message={t('quotes.empty')} action={toLeads} />
          )
        }
      />
    </Screen>
  );
}
