import { defineConfig } from 'vite';

// One classic script with its styles inlined, written where the server serves it from.
export default defineConfig({
  build: {
    lib: {
      entry: 'src/main.tsx',
      formats: ['iife'],
      name: 'Gatehouse',
      fileName: () => 'widget.js',
    },
    outDir: '../server/gatehouse/online_booking/dist',
    emptyOutDir: false,
  },
});
