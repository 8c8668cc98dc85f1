import type { Storefront } from '@windoor/contract';
import { CalendarX, CloudOff, FileX, RefreshCw, Unlink } from 'lucide-react';
import type { Failure } from '../lib/api';
import { getTranslator } from '../lib/language';
import { ContactCard } from './contact-card';
import { Frame } from './frame';

const ICONS = {
  updated: RefreshCw,
  expired: CalendarX,
  void: FileX,
  unknown: Unlink,
  unavailable: CloudOff,
};

interface NoticePageProps {
  kind: keyof typeof ICONS;
  storefront?: Storefront;
}

/** Says why a link shows nothing, and whom to ask. */
export async function NoticePage({ kind, storefront }: NoticePageProps) {
  const t = await getTranslator();
  const Icon = ICONS[kind];
  const hero = (
    <div className="flex flex-col items-center py-8 text-center">
      <Icon aria-hidden className="bg-surface text-accent size-16 rounded-full p-4.5" />
      <h1 className="mt-5 text-2xl font-bold text-balance">{t(`notice.${kind}.title`)}</h1>
      <p className="text-grey mt-2 text-balance">{t(`notice.${kind}.text`)}</p>
    </div>
  );
  return (
    <Frame brand={storefront?.brand} hero={hero}>
      {storefront && <ContactCard store={storefront.store} />}
    </Frame>
  );
}

/** Rendered in place, because Next draws `notFound()` with scripts, and is blank without them. */
export function FailurePage({ failure }: { failure: Failure }) {
  const isBadLink = failure.code === 'not_found' || failure.code === 'invalid_input';
  return <NoticePage kind={isBadLink ? 'unknown' : 'unavailable'} />;
}
