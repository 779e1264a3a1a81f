import {readdirSync} from 'node:fs';
import {join, parse} from 'node:path';
import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig, type Plugin} from 'vite';
import {createApiProxy} from './apiProxy.mts';

const projectDirectory = join(import.meta.dirname, '..');
const sourceDirectory = join(projectDirectory, 'src');
const sourceRoots = readdirSync(sourceDirectory).map(name => parse(name).name);

// Libraries ship their own .web files, and some ship JSX in .js files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = {'.js': 'jsx'} as const;

/** Without the worklets transform, animations and gestures silently do nothing. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, id) {
    if (
      !id.startsWith(sourceDirectory) ||
      !/react-native-(reanimated|gesture-handler)/.test(code)
    ) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      cwd: projectDirectory,
      configFile: false,
      parserOpts: {plugins: ['typescript', 'jsx']},
      plugins: ['react-native-worklets/plugin'],
    });
    return result?.code;
  },
};

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  cacheDir: join(projectDirectory, '.cache/vite'),
  plugins: [workletsPlugin, react()],
  define: {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  },
  resolve: {
    extensions,
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      // The import paths of babel.config.js.
      {find: '@domain', replacement: join(projectDirectory, 'backend/src/domain/index.ts')},
      {
        find: new RegExp(`^(${sourceRoots.join('|')})(?=/|$)`),
        replacement: `${sourceDirectory}/$1`,
      },
    ],
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions}, moduleTypes}},
  build: {
    outDir: join(projectDirectory, '.cache/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {moduleTypes},
  },
  server: {
    host: '127.0.0.1',
    port: 5173,
    proxy: createApiProxy(`http://127.0.0.1:${process.env.PORT ?? 3000}`),
  },
}));
