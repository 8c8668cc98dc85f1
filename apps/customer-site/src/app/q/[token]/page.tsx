import type { Metadata } from 'next';
import { cache } from 'react';
import { FailurePage, NoticePage } from '../../../components/notice-page';
import { QuotePage } from '../../../features/quote/quote-page';
import { ask } from '../../../lib/api';
import { getTranslator } from '../../../lib/language';

interface Props {
  params: Promise<{ token: string }>;
}

const read = cache((token: string) => ask((api) => api.getPublicQuote({ params: { token } })));

/** A link preview shows in group chats, so it names neither the customer nor the price. */
export async function generateMetadata({ params }: Props): Promise<Metadata> {
  const t = await getTranslator();
  const { data } = await read((await params).token);
  if (!data) return { title: t('quote.title') };
  return { title: `${data.brand.name} · ${t('quote.title')}`, description: data.store.name };
}

export default async function Page({ params }: Props) {
  const { token } = await params;
  const { data: quote, failure } = await read(token);
  if (failure?.code === 'quote_updated') {
    const contact = await ask((api) => api.getPublicQuoteContact({ params: { token } }));
    return <NoticePage kind="updated" storefront={contact.data} />;
  }
  if (failure) return <FailurePage failure={failure} />;
  if (quote.status === 'expired' || quote.status === 'void')
    return <NoticePage kind={quote.status} storefront={quote} />;
  return <QuotePage quote={quote} token={token} />;
}
