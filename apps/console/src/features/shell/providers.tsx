'use client';

import { QueryClientProvider } from '@tanstack/react-query';
import { LANGUAGE_TAGS } from '@windoor/locales';
import { Theme } from '@windoor/web-ui/theme';
import { ThemeProvider, useTheme } from 'next-themes';
import { type ReactNode, useEffect, useSyncExternalStore } from 'react';
import { Toaster } from 'sonner';
import { useAccount } from '@/lib/account';
import { queryClient } from '@/lib/api';
import { useT } from '@/lib/i18n';

const never = () => () => undefined;

/** Pages are exported before the language or the user is known, so they render in the browser. */
const useInBrowser = () =>
  useSyncExternalStore(
    never,
    () => true,
    () => false,
  );

function Branded({ children }: { children: ReactNode }) {
  const { language } = useT();
  const { resolvedTheme } = useTheme();
  const brandColor = useAccount().data?.manufacturer?.brandColor;
  useEffect(() => {
    document.documentElement.lang = LANGUAGE_TAGS[language];
  }, [language]);
  return (
    <>
      <Theme brandColor={brandColor} />
      {children}
      <Toaster position="top-center" theme={resolvedTheme === 'dark' ? 'dark' : 'light'} />
    </>
  );
}

export function Providers({ children }: { children: ReactNode }) {
  const inBrowser = useInBrowser();
  return (
    <ThemeProvider attribute="class" disableTransitionOnChange>
      <QueryClientProvider client={queryClient}>
        {inBrowser ? <Branded>{children}</Branded> : <Theme />}
      </QueryClientProvider>
    </ThemeProvider>
  );
}
