import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const API_URL = 'http://127.0.0.1:8080';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  server: {
    port: 5173,
    strictPort: true,
    proxy: { '/auth': API_URL, '/editor': API_URL, '/media': API_URL, '/words': API_URL },
  },
  // The server's Content-Security-Policy allows no data: fonts.
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 1800 },
});
