import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: './',
  plugins: [react()],
  build: {
    // The airport tables are 2 MB of string constants, and inlining would copy them to their call sites.
    rolldownOptions: { optimization: { inlineConst: false } },
    chunkSizeWarningLimit: 4000,
  },
});
