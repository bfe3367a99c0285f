import react from '@vitejs/plugin-react';
import { join } from 'node:path';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

// React Native's libraries keep their browser code in `.web.js` files. We have none of our own.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

const installable = () =>
  VitePWA({
    // A file of its own, since the page's security policy allows no inline script.
    injectRegister: 'script-defer',
    // The patterns below take them in already.
    includeManifestIcons: false,
    manifest: {
      id: '/app/',
      name: 'Set Defteri',
      short_name: 'Set Defteri',
      description: 'Film ve dizi ekipleri için harcama, avans ve rapor takibi.',
      lang: 'tr',
      theme_color: '#0B0E11',
      background_color: '#0B0E11',
      icons: [
        { src: 'icon-192.png', sizes: '192x192', type: 'image/png' },
        { src: 'icon-512.png', sizes: '512x512', type: 'image/png' },
        { src: 'icon-maskable.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
      ],
    },
    workbox: {
      globPatterns: ['**/*.{html,js,css,woff2,svg,png}'],
      navigateFallbackAllowlist: [/^\/app\/(?!assets\/)/],
      // So that a first visit, too, can lose its signal.
      clientsClaim: true,
      // Or a reload would never bring a new release while any tab is open.
      skipWaiting: true,
      inlineWorkboxRuntime: true,
    },
  });

export default defineConfig(({ mode }) => ({
  base: '/app/',
  // The dev entry has a root of its own and shares this folder.
  publicDir: join(import.meta.dirname, 'public'),
  plugins: [react(), installable()],
  // Metro provides these two, and React Native's libraries count on them.
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  // Or a shared chunk could run before an entry point's first import.
  build: { rolldownOptions: { output: { strictExecutionOrder: true } } },
}));
