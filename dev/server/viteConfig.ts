import path from 'node:path';

import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin } from 'vite';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const DEV_DIRECTORY = path.join(PROJECT_ROOT, 'dev');

// Libraries ship `.web.*` variants of their files.
const EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.json'];
const WEB_FIRST_EXTENSIONS = [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS];

const WORKLET_LIBRARY_PATTERN =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|keyboard-controller|reorderable-list)\//;

/** Runs the same Babel plugin as Metro over the files that can hold worklets. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, id) {
    const isCandidate = id.includes('node_modules')
      ? WORKLET_LIBRARY_PATTERN.test(id)
      : code.includes('react-native-reanimated');
    if (!isCandidate || !/\.[jt]sx?$/.test(id)) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      cwd: PROJECT_ROOT,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
      plugins: ['react-native-worklets/plugin'],
    });
    return { code: result?.code ?? code, map: result?.map };
  },
};

export function createViteConfig({ isProduction }: { isProduction: boolean }): InlineConfig {
  const define = { __DEV__: String(!isProduction), global: 'globalThis' };
  return {
    configFile: false,
    root: DEV_DIRECTORY,
    // A build warns about each library's 'use client' directive, which has no meaning here.
    logLevel: isProduction ? 'error' : 'warn',
    define,
    plugins: [workletsPlugin],
    // The root tsconfig.json leaves JSX to Metro.
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: WEB_FIRST_EXTENSIONS },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [workletsPlugin],
        resolve: { extensions: WEB_FIRST_EXTENSIONS },
        transform: { define },
      },
    },
    build: {
      outDir: path.join(PROJECT_ROOT, 'build/preview'),
      emptyOutDir: true,

      rolldownOptions: {
        input: ['index.html', 'app.html'].map((name) => path.join(DEV_DIRECTORY, name)),
      },
    },
  };
}
