import { type Drawable, drawDesign } from '@windoor/drawing';
import { memo } from 'react';
import { useTheme } from '@/theme';
import { PictureView } from './picture-view';

interface Props {
  line: Drawable;
  size?: number;
  dimensions?: boolean;
}

export const DesignThumbnail = memo(function DesignThumbnail({
  line,
  size = 72,
  dimensions,
}: Props) {
  const scheme = useTheme().dark ? 'dark' : 'light';
  return (
    <PictureView picture={drawDesign(line, { width: size, height: size, dimensions, scheme })} />
  );
});
