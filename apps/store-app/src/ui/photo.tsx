import { radius } from '@windoor/presets/tokens';
import { Image } from 'react-native';
import { usePhotoUri } from '@/data/photos';
import { useT } from '@/i18n';
import { useTheme } from '@/theme';

interface PhotoProps {
  photoKey: string;
  /** Just picked, and not queued yet. */
  kept?: boolean;
  size?: number;
}

/** A site photo, from the server or still waiting on this device. */
export function Photo({ photoKey, kept = false, size = 72 }: PhotoProps) {
  const t = useT();
  const uri = usePhotoUri(photoKey, kept);
  const { tint } = useTheme().tones.grey;
  return (
    <Image
      aria-label={t('shell.photo')}
      source={uri ? { uri } : undefined}
      style={{ width: size, height: size, borderRadius: radius.control, backgroundColor: tint }}
    />
  );
}
