import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: './',
  plugins: [react()],
  // The airport table and its search index are 2.2 MB of the bundle.
  build: { chunkSizeWarningLimit: 4000 },
});
