import path from 'node:path';
import type { InlineConfig } from 'vite';

interface Addresses {
  host: string;
  port: number;
  apiUrl: string;
}

export const PREVIEW_CONFIG_FILE = path.join(
  __dirname,
  'preview/vite.config.mts',
);

/** Puts the API and its pages on the preview's origin, so that the server needs no CORS. */
export function previewConfig({ host, port, apiUrl }: Addresses): InlineConfig {
  const server = {
    host,
    port,
    strictPort: true,
    proxy: {
      '/api/': {
        target: apiUrl,
        rewrite: (url: string) => url.slice('/api'.length),
      },
      '^/(office|auth/google/|intake/)': { target: apiUrl },
    },
  };
  return {
    configFile: PREVIEW_CONFIG_FILE,
    logLevel: 'warn',
    server,
    preview: server,
  };
}
