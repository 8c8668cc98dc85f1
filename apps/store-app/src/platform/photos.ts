import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { v4 as newId } from 'uuid';
import { DeviceFullError } from '@/data/errors';
import { keepPhoto } from './photo-files';

const LONG_SIDE_PX = 1600;

/** A shrunk photo, kept on the device under this key so that it outlives a restart. */
export interface PickedPhoto {
  key: string;
}

export type PhotoPick = { denied: true } | { denied: false; photos: PickedPhoto[] };

/** The system's library picker needs no permission; the camera does. */
export async function pickPhotos(source: 'camera' | 'library'): Promise<PhotoPick> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { denied: true };
  }
  const { assets } = await (source === 'camera'
    ? ImagePicker.launchCameraAsync()
    : ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: true }));
  const photos: PickedPhoto[] = [];
  // One at a time, since each is tens of megabytes once decoded.
  for (const asset of assets ?? []) photos.push(await shrinkAndKeep(asset));
  return { denied: false, photos };
}

async function shrinkAndKeep({
  uri,
  width,
  height,
}: ImagePicker.ImagePickerAsset): Promise<PickedPhoto> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONG_SIDE_PX) {
    context.resize(width > height ? { width: LONG_SIDE_PX } : { height: LONG_SIDE_PX });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.75 });
  const key = newId();
  await keepPhoto(key, saved.uri).catch((cause: unknown) => {
    throw new DeviceFullError('The device refused to store a photo', { cause });
  });
  return { key };
}
