import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { AppStack } from '@/features/shell/app-stack';
import { Providers } from '@/features/shell/providers';
import { restoreLanguage } from '@/i18n';
import { restoreSession, useArea } from '@/stores/session';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const area = useArea();
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    void Promise.allSettled([restoreSession(), restoreLanguage()]).then(() => {
      setRestored(true);
      return SplashScreen.hideAsync();
    });
  }, []);
  if (!restored) return null;

  return (
    <Providers>
      <StatusBar style="auto" />
      <AppStack>
        <Stack.Screen name="index" />
        <Stack.Protected guard={area === 'signed_out'}>
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="register" />
        </Stack.Protected>
        <Stack.Protected guard={area === 'joining'}>
          <Stack.Screen name="join" />
        </Stack.Protected>
        <Stack.Protected guard={area === 'store'}>
          <Stack.Screen name="(store)" />
        </Stack.Protected>
        <Stack.Protected guard={area === 'manufacturer'}>
          <Stack.Screen name="mfr" />
        </Stack.Protected>
      </AppStack>
    </Providers>
  );
}
