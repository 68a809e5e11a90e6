const { transformSync } = require('esbuild');

// Jest runs CommonJS. Unlike the app's Babel preset, esbuild also converts the `import()` calls
// with which music-metadata loads its parsers.
module.exports = {
  process: (source, filePath) =>
    transformSync(source, {
      loader: filePath.endsWith('.ts') ? 'ts' : 'js',
      format: 'cjs',
      supported: { 'dynamic-import': false },
      sourcefile: filePath,
      sourcemap: 'both',
    }),
};
