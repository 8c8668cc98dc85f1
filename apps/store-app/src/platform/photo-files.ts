import { File, Paths } from 'expo-file-system';

/** Unsent photos live among the documents, because the system empties the cache folder. */
const fileOf = (id: string) => new File(Paths.document, `photo-${id}.jpg`);

export async function keepPhoto(id: string, uri: string): Promise<void> {
  await new File(uri).copy(fileOf(id));
}

/** Expo's fetch can upload only its own kind of file. */
export const readPhoto = (id: string): Promise<Blob> => Promise.resolve(fileOf(id));

export const keptPhotoUri = (id: string): Promise<string> => Promise.resolve(fileOf(id).uri);

export function dropPhoto(id: string): Promise<void> {
  const file = fileOf(id);
  if (file.exists) file.delete();
  return Promise.resolve();
}

export async function downloadedPhotoUri(key: string, download: () => Promise<Blob>) {
  const file = new File(Paths.cache, `photo-${key}.jpg`);
  if (!file.exists) file.write(new Uint8Array(await new Response(await download()).arrayBuffer()));
  return file.uri;
}
