import { LANGUAGE_TAGS } from '@windoor/locales';
import type { Metadata, Viewport } from 'next';
import type { ReactNode } from 'react';
import { getTranslator } from '../lib/language';
import './globals.css';

// Links get forwarded, and a quote's address is its only secret.
export const metadata: Metadata = {
  robots: { index: false, follow: false },
  referrer: 'no-referrer',
  icons: 'data:,',
};

export const viewport: Viewport = { viewportFit: 'cover' };

export default async function RootLayout({ children }: { children: ReactNode }) {
  const { language } = await getTranslator();
  return (
    <html lang={LANGUAGE_TAGS[language]} className="scroll-py-24">
      <body className="bg-surface wrap-anywhere">{children}</body>
    </html>
  );
}
