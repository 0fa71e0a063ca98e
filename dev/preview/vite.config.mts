import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

// Libraries keep their browser code in `.web` files. The app itself has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const moduleTypes = { '.js': 'jsx' } as const;

const WORKLET_LIBRARIES =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet|@likashefqet)\//;
const IMPORTS_WORKLETS = /react-native-(reanimated|gesture-handler)/;

/** Animations need the Babel plugin that Metro runs for a phone. */
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: { id: /\.[jt]sx?$/ },
    async handler(code, id) {
      const hasWorklets = id.includes('node_modules')
        ? WORKLET_LIBRARIES.test(id)
        : IMPORTS_WORKLETS.test(code);
      if (!hasWorklets) {
        return null;
      }
      const result = await transformAsync(code, {
        filename: id,
        babelrc: false,
        configFile: false,
        retainLines: true,
        parserOpts: {
          plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
        },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code: result?.code ?? code, map: null };
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [worklets],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    extensions,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes,
      plugins: [worklets],
      resolve: { extensions },
    },
  },
  build: {
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      moduleTypes,
      checks: { moduleLevelDirective: false, bundlerTimings: false },
    },
  },
}));
