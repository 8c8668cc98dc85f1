import { type Handlers, put } from './memory';
import { SEED } from './seed';

export const catalogueHandlers: Handlers = {
  listSeries: (_, { series, actor }) =>
    [...series.values()].map(({ bomItems, ...forStores }) =>
      actor().role === 'mfr_admin' ? { ...forStores, bomItems } : forStores,
    ),
  saveSeries({ params: { id }, body: { baseRevision, ...fields } }, { series }) {
    const saved = series.get(id);
    const revision = (saved?.revision ?? 0) + 1;
    return put(series, { ...(saved ?? SEED.series), ...fields, id, revision });
  },
  listServices: () => [],
};
