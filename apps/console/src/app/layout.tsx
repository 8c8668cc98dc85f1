import type { Metadata } from 'next';
import type { ReactNode } from 'react';
import { Providers } from '@/features/shell/providers';
import './globals.css';

export const metadata: Metadata = { title: 'Windoor', referrer: 'no-referrer' };

export default function RootLayout({ children }: { children: ReactNode }) {
  return (
    <html lang="en" suppressHydrationWarning>
      <body className="bg-page">
        <Providers>{children}</Providers>
      </body>
    </html>
  );
}
