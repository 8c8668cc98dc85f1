import { QueryClientProvider } from '@tanstack/react-query';
import { DEFAULT_BRAND_COLOR } from '@windoor/presets/tokens';
import { type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { queryClient } from '@/data/cache';
import { useSession } from '@/stores/session';
import { createTheme } from '@/theme';
import { Overlays } from '@/ui/overlays';

export function Providers({ children }: { children: ReactNode }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const brandColor = useSession(({ account }) => account?.manufacturer?.brandColor);
  const theme = useMemo(
    () => createTheme(scheme, brandColor ?? DEFAULT_BRAND_COLOR),
    [scheme, brandColor],
  );
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.palette.page }}>
      <QueryClientProvider client={queryClient}>
        <PaperProvider theme={theme}>
          {children}
          <Overlays />
        </PaperProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
