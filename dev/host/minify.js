const { transform } = require('esbuild');

/** A minifier for Metro. Its own, Terser, takes a sixth of a cold build. */
module.exports = async ({ code }) => ({
  code: (await transform(code, { minify: true, legalComments: 'none' })).code.trimEnd(),
});
