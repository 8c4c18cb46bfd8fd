// Serves the browser preview. The phone bundles come from Metro.
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import svgr from 'vite-plugin-svgr';
import { SVGR_OPTIONS } from './dev/preview/svgrOptions.mjs';

const fromRoot = path => `${import.meta.dirname}/${path}`;

const EXTENSIONS = ['.web.js', '.web.mjs', '.mjs', '.js', '.jsx', '.json'];
// React Native libraries ship JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' };

/** Without this step, Reanimated's animations freeze in a production build. */
const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, filePath) {
    const hasWorklets = /react-native-(reanimated|gesture-handler)|'worklet'/;
    const isAppCode =
      filePath.startsWith(fromRoot('src/')) && /\.jsx?$/.test(filePath);
    if (!isAppCode || !hasWorklets.test(code)) {
      return null;
    }
    return transformAsync(code, {
      filename: filePath,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: ['jsx'] },
      plugins: ['react-native-worklets/plugin'],
    });
  },
};

/** Outside its root Vite watches single files, and loses one that Git replaces. */
const watchSourcePlugin = {
  name: 'watch-source',
  configureServer(server) {
    server.watcher.add(fromRoot('src'));
  },
};

export default defineConfig(({ mode }) => ({
  root: fromRoot('dev'),
  cacheDir: fromRoot('.cache/vite'),
  plugins: [
    workletsPlugin,
    watchSourcePlugin,
    svgr({
      include: '**/*.svg',
      svgrOptions: SVGR_OPTIONS,
    }),
    react({ jsxImportSource: 'nativewind' }),
  ],
  define: {
    global: 'globalThis',
    __DEV__: mode === 'development',
    // node-html-markdown reads this, and a browser has no `process`.
    'process.env.LOG_PERF': false,
  },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
  },
  assetsInclude: ['**/*.m4a'],
  css: { postcss: { plugins: [tailwindcss(fromRoot('tailwind.config.js'))] } },
  optimizeDeps: {
    include: ['react-native-svg', 'react/jsx-runtime'],
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: MODULE_TYPES,
    },
  },
  server: { port: 5173, strictPort: true },
  build: {
    outDir: fromRoot('build/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 8000,
    reportCompressedSize: false,
    rolldownOptions: {
      input: [fromRoot('dev/index.html'), fromRoot('dev/preview.html')],
      moduleTypes: MODULE_TYPES,
    },
  },
}));
