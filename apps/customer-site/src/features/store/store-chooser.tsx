import type { AnswerOf } from '@windoor/client';
import { EmptyState } from '@windoor/web-ui/empty-state';
import { ChevronRight, Store } from 'lucide-react';
import { StoreLabel } from '../../components/contact-card';
import { Frame } from '../../components/frame';
import { getTranslator } from '../../lib/language';
import { Welcome } from './welcome';

export async function StoreChooser({ brand, stores }: AnswerOf<'listPublicStores'>) {
  const t = await getTranslator();
  return (
    <Frame
      brand={brand}
      hero={<Welcome eyebrow={brand.name} title={t('chooser.title')} pitch={t('chooser.pitch')} />}
    >
      {stores.length === 0 && <EmptyState icon={Store} title={t('chooser.none')} />}
      <ul className="flex flex-col gap-3">
        {stores.map((store) => (
          <li key={store.slug}>
            <a
              href={`/s/${store.slug}`}
              className="rounded-card hover:border-accent active:bg-tint flex items-center gap-2 border p-4"
            >
              <StoreLabel store={store} />
              <ChevronRight aria-hidden className="text-muted size-5 shrink-0" />
            </a>
          </li>
        ))}
      </ul>
    </Frame>
  );
}
