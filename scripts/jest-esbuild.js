const { transformSync } = require('esbuild');

/** Compiles for Node as it is: Babel's phone preset rewrites classes and async code, which slows the simulations. */
exports.process = (source, sourcefile) =>
  transformSync(source, { sourcefile, loader: 'ts', format: 'cjs', target: 'node20', sourcemap: 'inline' });
