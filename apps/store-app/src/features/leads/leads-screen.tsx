import { LEAD_STATUSES, type LeadStatus } from '@windoor/domain';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useLeads } from '@/data';
import { useT } from '@/i18n';
import { Chips, Empty, IconButton, PagedList, Screen, SearchBar } from '@/ui';
import { LeadCard } from './lead-card';

const addLead = () => router.push('/leads/new');

export function LeadsScreen() {
  const t = useT();
  const [status, setStatus] = useState<LeadStatus | 'all'>('all');
  const [search, setSearch] = useState('');
  const filter = { status: status === 'all' ? undefined : status, q: search.trim() || undefined };
  const leads = useLeads(filter);

  const showAll = () => {
    setStatus('all');
    setSearch('');
  };
  const empty =
    (filter.status ?? filter.q) ? (
      <Empty
        icon={SearchX}
        message={t('leads.noMatch')}
        action={{ label: t('leads.showAll'), onPress: showAll }}
      />
    ) : (
      <Empty
        icon={Users}
        message={t('leads.empty')}
        action={{ label: t('leads.form.new'), onPress: addLead }}
      />
    );
  const filters = (
    <>
      <SearchBar value={search} onChange={setSearch} placeholder={t('leads.search')} />
      <Chips<LeadStatus | 'all'>
        value={status}
        onChange={setStatus}
        options={[
          { value: 'all', label: t('common.all') },
          ...LEAD_STATUSES.map((value) => ({ value, label: t(`terms.leadStatus.${value}`) })),
        ]}
      />
    </>
  );

  return (
    <Screen
      title={t('leads.title')}
      back={false}
      scroll={false}
      actions={<IconButton filled icon={Plus} label={t('leads.add')} onPress={addLead} />}
    >
      <PagedList
        query={leads}
        renderItem={(lead) => <LeadCard lead={lead} />}
        header={filters}
        empty={empty}
      />
    </Screen>
  );
}
