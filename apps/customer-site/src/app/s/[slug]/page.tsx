import type { Metadata } from 'next';
import { cache } from 'react';
import { FailurePage } from '../../../components/notice-page';
import { StorePage } from '../../../features/store/store-page';
import { ask } from '../../../lib/api';
import { getTranslator } from '../../../lib/language';

interface Props {
  params: Promise<{ slug: string }>;
}

const read = cache((slug: string) => ask((api) => api.getStorefront({ params: { slug } })));

export async function generateMetadata({ params }: Props): Promise<Metadata> {
  const t = await getTranslator();
  const { data } = await read((await params).slug);
  if (!data) return { title: t('enquiry.title') };
  return { title: `${data.brand.name} · ${data.store.name}`, description: t('store.pitch') };
}

export default async function Page({ params }: Props) {
  const { data, failure } = await read((await params).slug);
  return failure ? <FailurePage failure={failure} /> : <StorePage {...data} />;
}
