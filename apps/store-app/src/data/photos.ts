import { useQuery } from '@tanstack/react-query';
import { v4 as newId } from 'uuid';
import { downloadedPhotoUri, keepPhoto, keptPhotoUri } from '@/platform/photo-files';
import type { PickedPhoto } from '@/platform/photos';
import { api } from './api';
import { DeviceFullError } from './errors';
import { discardEntry } from './queue/open-queue';
import type { Entry } from './queue/queue-storage';
import { currentQueue, useRecentWrites } from './queue/store';

const uploadOf = (entries: Entry[], key: string) =>
  entries.find(({ write }) => write.name === 'addPhoto' && write.params.key === key);

export async function addPhoto(id: string, lineId: string, photo: PickedPhoto): Promise<void> {
  const key = newId();
  await keepPhoto(key, photo.uri).catch((cause: unknown) => {
    throw new DeviceFullError('The device refused to store a photo', { cause });
  });
  await currentQueue().add({ name: 'addPhoto', params: { id, lineId, key } });
}

export function removePhoto(id: string, lineId: string, key: string): Promise<void> {
  const queue = currentQueue();
  const upload = uploadOf(queue.entries, key);
  return upload
    ? discardEntry(upload)
    : queue.add({ name: 'detachPhoto', params: { id, lineId, key } });
}

export function usePhotoUri(key: string): string | undefined {
  const isOnDevice = uploadOf(useRecentWrites(), key) !== undefined;
  return useQuery({
    queryKey: ['photo', key],
    queryFn: () =>
      isOnDevice
        ? keptPhotoUri(key)
        : downloadedPhotoUri(key, () => api.getMedia({ params: { key } })),
    staleTime: Infinity,
  }).data;
}
