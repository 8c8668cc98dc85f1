import type { Picture } from '@windoor/drawing';
import { Platform } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { FONT_STACK } from '@windoor/presets/tokens';

// A phone draws SVG text in the system font; a browser would pick a serif.
const fontFamily = Platform.select({ web: FONT_STACK });

export function PictureView({ picture: { width, height, shapes } }: { picture: Picture }) {
  return (
    <Svg width={width} height={height}>
      {shapes.map((shape, index) => {
        if (shape.kind === 'path') {
          const { kind, ...path } = shape;
          return <Path key={index} {...path} />;
        }
        const { kind, text, ...placement } = shape;
        return (
          <Text key={index} textAnchor="middle" fontFamily={fontFamily} {...placement}>
            {text}
          </Text>
        );
      })}
    </Svg>
  );
}
