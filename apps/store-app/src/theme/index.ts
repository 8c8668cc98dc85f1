import {
  brandPalette,
  FONT_STACK,
  neutrals,
  radius,
  type Scheme,
  tones,
} from '@windoor/presets/tokens';
import { Platform } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme as usePaperTheme,
} from 'react-native-paper';

export const fontFamily = Platform.select({ web: FONT_STACK });

export function createTheme(scheme: Scheme, brandColor: string) {
  const dark = scheme === 'dark';
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  const ground = dark ? neutrals.darkPhone : neutrals.light;
  const palette = {
    ...ground,
    ...brandPalette(brandColor, ground.surface),
    outline: `${ground.muted}80`,
    danger: tones[scheme].red.text,
    tones: tones[scheme],
    dark,
  };
  return {
    ...base,
    palette,
    roundness: radius.card,
    fonts: configureFonts({ config: { letterSpacing: 0, ...(fontFamily && { fontFamily }) } }),
    colors: {
      ...base.colors,
      primary: palette.accent,
      onPrimary: palette.onAccent,
      primaryContainer: palette.tint,
      onPrimaryContainer: palette.accent,
      secondaryContainer: palette.tint,
      onSecondaryContainer: palette.accent,
      background: ground.surface,
      surface: ground.surface,
      surfaceVariant: palette.tones.grey.tint,
      onSurface: ground.text,
      onSurfaceVariant: ground.muted,
      outline: palette.outline,
      outlineVariant: ground.border,
      error: palette.danger,
      backdrop: `${neutrals.darkWeb.page}99`,
      elevation: {
        ...base.colors.elevation,
        level1: ground.surface,
        level2: ground.surface,
        level3: ground.surface,
      },
    },
  };
}

type AppTheme = ReturnType<typeof createTheme>;
export type Theme = AppTheme['palette'];

export const useTheme = (): Theme => usePaperTheme<AppTheme>().palette;
