import { useQuery } from '@tanstack/react-query';
import { downloadedPhotoUri, keptPhotoUri } from '@/platform/photo-files';
import type { PickedPhoto } from '@/platform/photos';
import { api } from './api';
import { discardEntry } from './queue/open-queue';
import type { Entry } from './queue/queue-storage';
import { currentQueue, useRecentWrites } from './queue/store';

const uploadOf = (entries: Entry[], key: string) =>
  entries.find(({ write }) => write.name === 'addPhoto' && write.params.key === key);

export const addPhoto = (id: string, lineId: string, { key }: PickedPhoto) =>
  currentQueue().add({ name: 'addPhoto', params: { id, lineId, key } });

export function removePhoto(id: string, lineId: string, key: string): Promise<void> {
  const queue = currentQueue();
  const upload = uploadOf(queue.entries, key);
  return upload
    ? discardEntry(upload)
    : queue.add({ name: 'detachPhoto', params: { id, lineId, key } });
}

export function usePhotoUri(key: string, kept: boolean): string | undefined {
  const isOnDevice = uploadOf(useRecentWrites(), key) !== undefined || kept;
  return useQuery({
    queryKey: ['photo', key],
    queryFn: () =>
      isOnDevice
        ? keptPhotoUri(key)
        : downloadedPhotoUri(key, () => api.getMedia({ params: { key } })),
    staleTime: Infinity,
  }).data;
}
