import { resolve } from 'node:path';

/** Where the production build goes, and where browser tests and benchmarks find it. */
export const buildFolder = resolve(__dirname, '..', process.env.BUILD_DIR ?? 'dist');
