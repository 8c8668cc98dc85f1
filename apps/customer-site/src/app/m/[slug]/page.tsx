import type { Metadata } from 'next';
import { cache } from 'react';
import { FailurePage } from '../../../components/notice-page';
import { StoreChooser } from '../../../features/store/store-chooser';
import { ask } from '../../../lib/api';
import { getTranslator } from '../../../lib/language';

interface Props {
  params: Promise<{ slug: string }>;
}

const read = cache((slug: string) => ask((api) => api.listPublicStores({ params: { slug } })));

export async function generateMetadata({ params }: Props): Promise<Metadata> {
  const t = await getTranslator();
  const { data } = await read((await params).slug);
  return { title: data?.brand.name ?? t('chooser.title'), description: t('chooser.pitch') };
}

export default async function Page({ params }: Props) {
  const { data, failure } = await read((await params).slug);
  return failure ? <FailurePage failure={failure} /> : <StoreChooser {...data} />;
}
