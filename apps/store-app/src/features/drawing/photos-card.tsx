import { LIMITS } from '@windoor/domain';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useExplain } from '@/data';
import { useT } from '@/i18n';
import { pickPhotos } from '@/platform/photos';
import { openSettings } from '@/platform/settings';
import { Banner, Button, Card, IconButton, Photo, Row, toast } from '@/ui';
import type { Sketch } from './sketch';
import type { Editor } from './use-editor';

const PHOTO_SIZE = 96;

export function PhotosCard({ editor, photoKeys }: { editor: Editor; photoKeys: string[] }) {
  const t = useT();
  const explain = useExplain();
  const [denied, setDenied] = useState(false);
  const { newPhotos, removedKeys } = editor.sketch;
  const set = (change: Partial<Sketch>) => editor.edit((sketch) => ({ ...sketch, ...change }));

  const shown = [
    ...photoKeys
      .filter((key) => !removedKeys.includes(key))
      .map((key) => ({
        key,
        image: <Photo photoKey={key} size={PHOTO_SIZE} />,
        remove: () => set({ removedKeys: [...removedKeys, key] }),
      })),
    ...newPhotos.map((photo) => ({
      key: photo.key,
      image: <Photo photoKey={photo.key} kept size={PHOTO_SIZE} />,
      remove: () => set({ newPhotos: newPhotos.filter((other) => other !== photo) }),
    })),
  ];

  async function add(source: 'camera' | 'library') {
    try {
      const picked = await pickPhotos(source);
      setDenied(picked.denied);
      if (picked.denied || picked.photos.length === 0) return;
      const max = LIMITS.photosPerDesign;
      const fitting = picked.photos.slice(0, max - shown.length);
      if (fitting.length < picked.photos.length) toast.error(t('drawing.photoLimit', { max }));
      editor.edit((sketch) => ({ ...sketch, newPhotos: [...sketch.newPhotos, ...fitting] }));
    } catch (error) {
      toast.error(explain(error));
    }
  }

  return (
    <Card title={t('drawing.photos')}>
      {denied && (
        <Banner
          tone="amber"
          message={t('drawing.photosDenied')}
          action={{ label: t('drawing.openSettings'), onPress: () => void openSettings() }}
        />
      )}
      {shown.length > 0 && (
        <Row wrap>
          {shown.map(({ key, image, remove }, index) => (
            <View key={key} style={styles.entry}>
              {image}
              <IconButton
                icon={Trash}
                label={t('drawing.removePhoto', { number: index + 1 })}
                onPress={remove}
              />
            </View>
          ))}
        </Row>
      )}
      <Row wrap>
        <Button
          kind="secondary"
          icon={Camera}
          label={t('drawing.takePhoto')}
          onPress={() => void add('camera')}
          grow
        />
        <Button
          kind="secondary"
          icon={Images}
          label={t('drawing.choosePhotos')}
          onPress={() => void add('library')}
          grow
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { alignItems: 'center' },
});
