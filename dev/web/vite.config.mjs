import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

// Dependencies ship their browser code in .web.js files. Ours has none.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  plugins: [react()],
  define: {__DEV__: mode !== 'production', global: 'globalThis'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {rolldownOptions: {resolve: {extensions}}},
  server: {host: '127.0.0.1', port: 5173, strictPort: true},
  preview: {host: '127.0.0.1'},
  build: {
    outDir: `../../build/preview-${mode}`,
    minify: mode === 'production',
    emptyOutDir: true,
    chunkSizeWarningLimit: 5000,
  },
}));
