'use client';

import type { Store } from '@windoor/contract';
import { formatPhone } from '@windoor/domain';
import { Button, buttonClass } from '@windoor/web-ui/button';
import { Card } from '@windoor/web-ui/card';
import { StatusPill } from '@windoor/web-ui/status-pill';
import { Table, Td, Th } from '@windoor/web-ui/table';
import { ExternalLink, Pencil, Plus } from 'lucide-react';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { Loaded } from '@/components/loaded';
import { Page } from '@/components/page';
import { useT } from '@/lib/i18n';
import { useApiQuery } from '@/lib/queries';
import { AdminsCard } from './admins-card';
import { InviteButton } from './invite-button';
import { StoreDialog, type StoreDraft } from './store-dialog';
import { BLANK_STORE } from './store-fields';

function StoreRow({ store, onEdit }: { store: Store; onEdit: (draft: StoreDraft) => void }) {
  const t = useT();
  const { id, name, city, address } = store;
  const phone = store.phone ? formatPhone(store.phone) : '';
  return (
    <tr>
      <Td className="min-w-40">
        <p className="font-semibold">{name}</p>
        <p className="text-muted">{address}</p>
      </Td>
      <Td className="whitespace-nowrap">{city}</Td>
      <Td className="whitespace-nowrap">{phone}</Td>
      <Td>
        {store.hasManager ? (
          <StatusPill tone="green">{t('stores.joined')}</StatusPill>
        ) : (
          <InviteButton
            label={t('stores.inviteManager')}
            hint={t('stores.inviteHint', { store: name, address: `${location.origin}/app` })}
            body={{ role: 'store_manager', storeId: id }}
          />
        )}
      </Td>
      <Td numeric>
        <a href={`/s/${store.slug}`} target="_blank" className={buttonClass({ variant: 'ghost' })}>
          <ExternalLink aria-hidden />
          {t('stores.customerPage')}
        </a>
        <Button
          variant="ghost"
          onClick={() => onEdit({ id, title: name, values: { name, city, address, phone } })}
        >
          <Pencil aria-hidden />
          {t('common.edit')}
        </Button>
      </Td>
    </tr>
  );
}

export function StoresPage() {
  const t = useT();
  const query = useApiQuery('listStores', {});
  const [draft, setDraft] = useState<StoreDraft>();
  return (
    <Page
      title={t('shell.nav.stores')}
      description={t('stores.description')}
      actions={
        <Button
          onClick={() => setDraft({ id: uuid(), title: t('stores.add'), values: BLANK_STORE })}
        >
          <Plus aria-hidden />
          {t('stores.add')}
        </Button>
      }
    >
      <Card>
        <Loaded query={query}>
          {(stores) => (
            <Table>
              <thead>
                <tr>
                  {(['name', 'city', 'phone', 'manager'] as const).map((column) => (
                    <Th key={column}>{t(`stores.${column}`)}</Th>
                  ))}
                  <td />
                </tr>
              </thead>
              <tbody>
                {stores.map((store) => (
                  <StoreRow key={store.id} store={store} onEdit={setDraft} />
                ))}
              </tbody>
            </Table>
          )}
        </Loaded>
      </Card>
      <AdminsCard />
      {draft && <StoreDialog {...draft} onClose={() => setDraft(undefined)} />}
    </Page>
  );
}
