import { type Colord, colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

extend([a11yPlugin, mixPlugin]);

const MIN_CONTRAST = 4.5;

export interface BrandPalette {
  /** Buttons, links and prices. Readable as text on the surface and on `tint`. */
  accent: string;
  /** Text on `accent`. */
  onAccent: string;
  /** A wash of the brand colour for heroes and selected rows. */
  tint: string;
}

/** Derives readable colours from any brand colour, for the given surface. */
export function brandPalette(brandColor: string, surfaceColor: string): BrandPalette {
  const surface = colord(surfaceColor);
  const tint = colord(surface.mix(brandColor, surface.isDark() ? 0.2 : 0.1).toHex());
  const isReadable = (color: Colord) =>
    [surface, tint].every((ground) => colord(color.toHex()).contrast(ground) >= MIN_CONTRAST);

  let accent = colord(brandColor);
  while (!isReadable(accent))
    accent = surface.isDark() ? accent.lighten(0.02) : accent.darken(0.02);
  return { accent: accent.toHex(), onAccent: surface.toHex(), tint: tint.toHex() };
}
