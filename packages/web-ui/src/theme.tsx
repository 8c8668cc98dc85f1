import {
  brandPalette,
  DEFAULT_BRAND_COLOR,
  FONT_STACK,
  type Neutrals,
  neutrals,
  radius,
  type Scheme,
  tones,
} from '@windoor/presets/tokens';

const declarations = (variables: Record<string, string>) =>
  Object.entries(variables)
    .map(([name, value]) => `--${name}:${value};`)
    .join('');

function colours(scheme: Scheme, ground: Neutrals, brandColor: string): string {
  const { accent, onAccent, tint } = brandPalette(brandColor, ground.surface);
  const statuses = Object.entries(tones[scheme]).map(([name, tone]) =>
    declarations({ [name]: tone.text, [`${name}-tint`]: tone.tint }),
  );
  return [
    `color-scheme:${scheme};`,
    declarations({ ...ground, accent, 'on-accent': onAccent, tint }),
    ...statuses,
  ].join('');
}

const CONSTANTS = declarations({
  scrim: `${neutrals.darkWeb.page}99`,
  'font-stack': FONT_STACK,
  'control-radius': `${radius.control}px`,
  'card-radius': `${radius.card}px`,
  'dialog-radius': `${radius.dialog}px`,
});

/** Defines the variables behind `theme.css`. The class `dark` on <html> picks the dark colours. */
export function Theme({ brandColor = DEFAULT_BRAND_COLOR }: { brandColor?: string }) {
  const light = colours('light', neutrals.light, brandColor);
  const dark = colours('dark', neutrals.darkWeb, brandColor);
  return <style>{`:root{${CONSTANTS}${light}}:root.dark{${dark}}`}</style>;
}
