import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTheme } from '@/theme';

/** Each screen draws its own header. */
export function AppStack({ children }: { children?: ReactNode }) {
  const { page } = useTheme();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }}>
      {children}
    </Stack>
  );
}
