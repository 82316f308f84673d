import { fileURLToPath } from 'node:url';

import { transformWithOxc } from 'vite';

export const API_PREFIX = '/api';

// The UI libraries ship their own .web.js files.
const EXTENSIONS = ['.web.js', '.js', '.mjs', '.json'];

const jsxInJsPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /node_modules/ } },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

/** Proxies the API and its socket through the preview's own origin. */
export const createApiProxy = target => ({
  [`${API_PREFIX}/`]: { target, ws: true, rewrite: path => path.slice(API_PREFIX.length) },
});

export const createViteConfig = ({ isDevelopment }) => ({
  configFile: false,
  root: fileURLToPath(new URL('browser', import.meta.url)),
  logLevel: 'error',
  plugins: [jsxInJsPlugin],
  define: { global: 'globalThis', __DEV__: isDevelopment },
  // Honours __esModule on a CommonJS default import, as Metro does.
  legacy: { inconsistentCjsInterop: true },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
    // Without "jsnext:main", which would load a second copy of moment.
    mainFields: ['browser', 'module', 'main'],
  },
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: { resolve: { extensions: EXTENSIONS }, moduleTypes: { '.js': 'jsx' } },
  },
});
