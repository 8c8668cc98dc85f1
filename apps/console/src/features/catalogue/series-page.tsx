'use client';

import { useSearchParams } from 'next/navigation';
import { useMemo, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { Loaded } from '@/components/loaded';
import { Page } from '@/components/page';
import { useT } from '@/lib/i18n';
import { useApiQuery } from '@/lib/queries';
import { SeriesEditor } from './series-editor';
import { BLANK_SERIES, copyOf, valuesOf } from './series-form';

/** Edits the series named by `?id=`, copies the one named by `?copy=`, or starts a blank one. */
export function SeriesPage() {
  const t = useT();
  const search = useSearchParams();
  const editedId = search.get('id');
  const sourceId = editedId ?? search.get('copy');
  const [newId] = useState(() => uuid());
  const source = useApiQuery(
    'getSeries',
    { params: { id: sourceId ?? '' } },
    { enabled: sourceId !== null },
  );

  const series = source.data;
  const values = useMemo(() => {
    if (!series) return BLANK_SERIES;
    if (editedId) return valuesOf(series);
    return copyOf(series, t('catalogue.copyName', { name: series.name }));
  }, [series, editedId, t]);
  const editor = <SeriesEditor key={sourceId} id={editedId ?? newId} values={values} />;

  return (
    <Page
      title={editedId ? (series?.name ?? '') : t('catalogue.add')}
      back={{ href: '/series', label: t('shell.nav.series') }}
    >
      {sourceId ? <Loaded query={source}>{() => editor}</Loaded> : editor}
    </Page>
  );
}
