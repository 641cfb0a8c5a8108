import type { NextConfig } from 'next';

const config: NextConfig = {
  output: 'export',
  // One directory per page, which any static host serves without rewrite rules.
  trailingSlash: true,
  // The build script checks the sources that the maps list, then deletes the maps.
  productionBrowserSourceMaps: true,
  // `npm run check` runs tsc.
  typescript: { ignoreBuildErrors: true },
  // These would write AGENTS.md and query the npm registry.
  agentRules: false,
  experimental: { agentUpgrade: false },
};

export default config;
