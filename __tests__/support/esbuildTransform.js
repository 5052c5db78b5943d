const { transformSync } = require('esbuild');

/** For code that needs neither React Native's Babel preset nor hoisted mocks. */
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: sourcefile.endsWith('.ts') ? 'ts' : 'js',
      format: 'cjs',
      target: 'node20',
      supported: { 'dynamic-import': false },
      sourcemap: true,
    }),
};
