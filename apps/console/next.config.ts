import type { NextConfig } from 'next';

const config: NextConfig = {
  output: 'export',
  basePath: '/console',
  // Types are checked by `tsc`, so that a first start does not wait for them.
  typescript: { ignoreBuildErrors: true },
};

export default config;
