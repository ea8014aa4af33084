const { transformSync } = require('esbuild');

/** Node runs the sources almost as written, and esbuild strips their types far faster than Babel. */
module.exports = {
  process(source, path, options) {
    // Only Babel lifts a mock above the imports.
    if (source.includes('jest.mock('))
      return require('babel-jest').createTransformer().process(source, path, options);
    return transformSync(source, {
      sourcefile: path,
      loader: 'default',
      format: 'cjs',
      target: 'node20',
      supported: { 'dynamic-import': false },
      sourcemap: 'both',
    });
  },
};
