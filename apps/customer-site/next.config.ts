import type { NextConfig } from 'next';

const config: NextConfig = {
  poweredByHeader: false,
  // The test command checks types, so a start need not wait for it.
  typescript: { ignoreBuildErrors: true },
  // WeChat reads link previews from <head> only, so metadata is never streamed.
  htmlLimitedBots: /.*/,
  experimental: {
    // Under "no-referrer" a plain form posts "Origin: null". No action here relies on a session.
    serverActions: { allowedOrigins: ['null'] },
  },
  headers: () => [
    {
      source: '/:path*',
      headers: [
        { key: 'Referrer-Policy', value: 'no-referrer' },
        { key: 'X-Robots-Tag', value: 'noindex, nofollow' },
      ],
    },
  ],
};

export default config;
