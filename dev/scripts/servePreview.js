/** Serves the browser preview on PREVIEW_PORT, rebuilding it when the page reloads. */
const {readFile} = require('node:fs/promises');
const {transformAsync} = require('@babel/core');
const esbuild = require('esbuild');

const {
  PREVIEW_PORT = 8080,
  API_URL = 'http://localhost:8000',
  NODE_ENV = 'development',
} = process.env;

const transformCache = new Map();

// Without the worklets transform, animated styles and reactions never update.
async function transformWorklets({path}) {
  if (path.includes('node_modules') && !path.includes('@gorhom')) {
    return undefined;
  }
  const source = await readFile(path, 'utf8');
  if (!source.includes('react-native-reanimated')) {
    return undefined;
  }
  if (!transformCache.has(source)) {
    const {code} = await transformAsync(source, {
      filename: path,
      configFile: false,
      parserOpts: {plugins: ['jsx']},
      plugins: ['react-native-worklets/plugin'],
    });
    transformCache.set(source, code);
  }
  return {contents: transformCache.get(source), loader: 'jsx'};
}

const BUILD_OPTIONS = {
  entryPoints: ['dev/index.html', 'dev/preview.css', 'dev/preview.js'],
  outdir: `build/preview/${PREVIEW_PORT}`,
  bundle: true,
  sourcemap: true,
  minifyWhitespace: NODE_ENV === 'production',
  jsx: 'automatic',
  logLevel: 'error',
  alias: {'react-native': 'react-native-web'},
  // The .web.* extensions select the browser builds that libraries ship.
  resolveExtensions: [
    '.web.tsx',
    '.web.ts',
    '.web.js',
    '.tsx',
    '.ts',
    '.js',
    '.json',
  ],
  loader: {'.js': 'jsx', '.png': 'dataurl', '.ttf': 'file', '.html': 'copy'},
  define: {
    __DEV__: 'false',
    global: 'globalThis',
    'process.env.API_URL': JSON.stringify(API_URL),
    'process.env.EXPO_OS': '"web"',
    'process.env.NODE_ENV': JSON.stringify(NODE_ENV),
  },
  banner: {js: 'var process = {env: {}};'},
  plugins: [
    {
      name: 'worklets',
      setup: build => build.onLoad({filter: /\.js$/}, transformWorklets),
    },
  ],
};

async function servePreview() {
  // Tests load the page hundreds of times, so a production build is made only once.
  const isBuiltOnce = NODE_ENV === 'production';
  await esbuild.build(BUILD_OPTIONS);
  const context = await esbuild.context(isBuiltOnce ? {} : BUILD_OPTIONS);
  await context.serve({
    host: 'localhost',
    port: Number(PREVIEW_PORT),
    servedir: BUILD_OPTIONS.outdir,
  });
  console.log(`Keepsong is at http://localhost:${PREVIEW_PORT}`);
}

servePreview();
