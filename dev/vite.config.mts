import { transformAsync } from '@babel/core';
import { join } from 'node:path';
import { defineConfig, type Plugin } from 'vite';

const PREVIEW_DIRECTORY = join(import.meta.dirname, 'preview');
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// Several React Native libraries ship JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

/** Reanimated needs its Babel plugin on the app code that defines worklets. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: /react-native-(reanimated|gesture-handler)/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code;
    },
  },
};

export default defineConfig(({ command }) => ({
  root: PREVIEW_DIRECTORY,
  cacheDir: '../../node_modules/.vite',
  clearScreen: false,
  plugins: [workletsPlugin],
  define: {
    __DEV__: command === 'serve',
    global: 'globalThis',
    'import.meta.env.VITE_SERVER_URL': JSON.stringify(
      process.env.VITE_SERVER_URL ?? 'http://127.0.0.1:8000',
    ),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
    // Without `jsnext:main`, moment and its locale and time zone modules share one instance.
    mainFields: ['browser', 'module'],
  },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      moduleTypes,
      checks: { moduleLevelDirective: false },
      input: [join(PREVIEW_DIRECTORY, 'index.html'), join(PREVIEW_DIRECTORY, 'app.html')],
    },
  },
}));
