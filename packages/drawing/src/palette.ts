import { neutrals, type Scheme } from '@windoor/presets/tokens';

export interface DrawingPalette {
  /** The paint of a colour that has no swatch. */
  frame: string;
  outline: string;
  glass: string;
  glint: string;
  metal: string;
  symbol: string;
  dimension: string;
  text: string;
}

export const drawingPalettes: Record<Scheme, DrawingPalette> = {
  light: {
    frame: '#8b929c',
    outline: '#1f2937',
    glass: '#dcedf8',
    glint: '#ffffff',
    metal: '#e5e7eb',
    symbol: '#334155',
    dimension: neutrals.light.muted,
    text: neutrals.light.text,
  },
  dark: {
    frame: '#6b7280',
    outline: '#aab4c3',
    glass: '#1b3148',
    glint: '#3b5a7a',
    metal: '#e5e7eb',
    symbol: '#dbe4f0',
    dimension: neutrals.darkPhone.muted,
    text: neutrals.darkPhone.text,
  },
};
