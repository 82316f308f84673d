import { fileURLToPath } from 'node:url';

import { build } from 'vite';

import { createViteConfig } from '../../../dev/viteConfig.js';

export const PREVIEW_CONFIG = {
  ...createViteConfig({ isDevelopment: false }),
  build: {
    outDir: fileURLToPath(new URL('../../../build/preview', import.meta.url)),
    emptyOutDir: true,
    minify: false,
    rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
  },
};

const buildPreview = async () => {
  await build(PREVIEW_CONFIG);
};

export default buildPreview;
