import type { Storefront } from '@windoor/contract';
import { formatPhone } from '@windoor/domain';
import { buttonClass } from '@windoor/web-ui/button';
import { Card, CardBody } from '@windoor/web-ui/card';
import { Phone, Store } from 'lucide-react';
import { getTranslator } from '../lib/language';
import { IconTile } from './icon-tile';

type Contact = Pick<Storefront, 'store'>;

export function StoreLabel({ store }: Contact) {
  const city = store.address.includes(store.city) ? '' : store.city;
  return (
    <div className="flex flex-1 items-center gap-3">
      <IconTile icon={Store} />
      <div>
        <h2 className="font-semibold">{store.name}</h2>
        <p className="text-muted text-sm">{[city, store.address].filter(Boolean).join(' · ')}</p>
      </div>
    </div>
  );
}

export async function ContactCard({ store }: Contact) {
  const t = await getTranslator();
  return (
    <Card>
      <CardBody className="flex flex-col gap-4 sm:flex-row sm:items-center">
        <StoreLabel store={store} />
        {store.phone && (
          <a href={`tel:${store.phone}`} className={buttonClass({ variant: 'secondary' })}>
            <Phone aria-hidden />
            {t('store.call')} {formatPhone(store.phone)}
          </a>
        )}
      </CardBody>
    </Card>
  );
}
