import type { PriceList } from '@windoor/domain';
import { router, useLocalSearchParams } from 'expo-router';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { useState } from 'react';
import { useApiQuery, usePriceList, useQuote, useWorkingCopy } from '@/data';
import { useDrawnLine } from '@/features/quotes/use-drawn-line';
import { useT } from '@/i18n';
import { Banner, Empty, Failure, Screen, Skeleton } from '@/ui';
import { EditorView } from './editor-view';
import { blankSketch, type Sketch, sketchOf } from './sketch';

type Params = Partial<Record<'leadId' | 'quoteId' | 'lineId', string>>;
type Target = NonNullable<ReturnType<typeof useDrawnLine>>;

export function DrawingScreen() {
  const t = useT();
  const params = useLocalSearchParams<Params>();
  const target = useDrawnLine(params);
  const priceList = usePriceList();
  const [visit, setVisit] = useState(0);

  if (!target || !priceList) {
    return (
      <Screen title={t('drawing.title')}>
        <NotReady {...params} />
      </Screen>
    );
  }
  const fresh = freshSketch(target, priceList, params.lineId);
  if (!fresh) {
    return (
      <Screen title={t('drawing.title')}>
        <Empty icon={PackageOpen} message={t('drawing.noSeries')} />
      </Screen>
    );
  }
  return (
    <KeptDrawing
      key={visit}
      params={params}
      target={target}
      priceList={priceList}
      fresh={fresh}
      onRestart={() => setVisit(visit + 1)}
    />
  );
}

function NotReady({ leadId, quoteId }: Params) {
  const t = useT();
  const readings = [useQuote(quoteId), useApiQuery('listSeries'), useApiQuery('listServices')];
  const failed = readings.find(({ data, error }) => error && data === undefined);
  if (!leadId && !quoteId) return <Empty icon={PackageOpen} message={t('refusals.not_found')} />;
  return failed ? <Failure error={failed.error} onRetry={() => failed.refetch()} /> : <Skeleton />;
}

function freshSketch({ lines }: Target, priceList: PriceList, lineId?: string): Sketch | undefined {
  const line = lines.find(({ id }) => id === lineId);
  if (line) return sketchOf(line);
  const previous = lines.at(-1)?.design;
  const onSale = priceList.series.filter(({ active }) => active);
  const series = onSale.find(({ id }) => id === previous?.seriesId) ?? onSale[0];
  return series && blankSketch(series, previous);
}

interface Props {
  params: Params;
  target: Target;
  priceList: PriceList;
  fresh: Sketch;
  onRestart: () => void;
}

/** Keeps every edit on the device until it is in the quote, so that leaving loses nothing. */
function KeptDrawing({
  params: { leadId, quoteId, lineId },
  target,
  priceList,
  fresh,
  onRestart,
}: Props) {
  const t = useT();
  const [kept, keep] = useWorkingCopy<Sketch>(`drawing:${lineId ?? quoteId ?? leadId ?? ''}`);
  const [restored] = useState(kept);

  async function save({ newPhotos, removedKeys, ...line }: Sketch) {
    const savedIn = await target.save({ ...line, room: line.room.trim() }, newPhotos, removedKeys);
    keep(undefined);
    router.dismissTo(`/quotes/${savedIn}`);
  }

  function discard() {
    keep(undefined);
    onRestart();
  }

  return (
    <EditorView
      start={restored ?? fresh}
      priceList={priceList}
      photoKeys={target.photoKeys}
      saveLabel={t(lineId ? 'drawing.updateLine' : 'drawing.addToQuote')}
      notice={
        restored &&
        restored === kept && (
          <Banner
            message={t('drawing.restored')}
            action={{ label: t('drawing.discard'), onPress: discard }}
          />
        )
      }
      onChange={keep}
      onSave={save}
    />
  );
}
