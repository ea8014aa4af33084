const { createTransformer } = require('babel-jest');
const { transformSync } = require('esbuild');

/** Mocks to lift above the imports, Flow, worklets and the specs of native components. */
const NEEDS_BABEL =
  /jest\s*\.mock\(|@flow|worklet|react-native-(reanimated|gesture-handler)|codegenNative/;

function withBabel(source, path, options) {
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', ...options.transformerConfig };
  return createTransformer({ caller }).process(source, path, options);
}

function withEsbuild(source, path, { transformerConfig: { platform } }) {
  return transformSync(source, {
    sourcefile: path,
    loader: path.endsWith('.js') ? 'jsx' : 'default',
    jsx: 'automatic',
    define: platform && { 'process.env.EXPO_OS': JSON.stringify(platform) },
    format: 'cjs',
    target: 'node20',
    supported: { 'dynamic-import': false },
    sourcemap: 'both',
  });
}

/** Node runs most sources almost as written, and esbuild compiles those far faster than Babel. */
function compile(source, path, options) {
  const isUnmarkedFlow = path.endsWith('.js') && /^(import|export) type /m.test(source);
  const compiler = isUnmarkedFlow || NEEDS_BABEL.test(source) ? withBabel : withEsbuild;
  const { code, map } = compiler(source, path, options);
  return { code, map };
}

/** Jest's own cache is by project, but only a source that asks for its platform differs by it. */
const compiled = new Map();

module.exports = {
  process(source, path, options) {
    if (source.includes('EXPO_OS')) return compile(source, path, options);
    const key = `${path}\n${source}`;
    if (!compiled.has(key)) compiled.set(key, compile(source, path, options));
    return compiled.get(key);
  },
};
