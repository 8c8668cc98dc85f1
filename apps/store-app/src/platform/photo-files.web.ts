import { del, get, set } from 'idb-keyval';

// Photos go to IndexedDB, since a few would fill the 5 MB that drafts share.
export async function keepPhoto(id: string, uri: string): Promise<void> {
  await set(id, await (await fetch(uri)).blob());
}

/** A photo that the browser has cleared reads as empty, and the server says so. */
export const readPhoto = async (id: string): Promise<Blob> => (await get<Blob>(id)) ?? new Blob();

export const keptPhotoUri = async (id: string) => URL.createObjectURL(await readPhoto(id));

export const dropPhoto = (id: string): Promise<void> => del(id);

export const downloadedPhotoUri = async (_key: string, download: () => Promise<Blob>) =>
  URL.createObjectURL(await download());
