import react from '@vitejs/plugin-react';
import { join } from 'node:path';
import { defineConfig } from 'vite';

// React Native's libraries keep their browser code in `.web.js` files. We have none of our own.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig(({ mode }) => ({
  base: '/app/',
  // The dev entry has a root of its own and shares this folder.
  publicDir: join(import.meta.dirname, 'public'),
  plugins: [react()],
  // Metro provides these two, and React Native's libraries count on them.
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  // Or a shared chunk could run before an entry point's first import.
  build: { rolldownOptions: { output: { strictExecutionOrder: true } } },
}));
