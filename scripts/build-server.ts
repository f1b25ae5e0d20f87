import { join } from 'node:path';
import { build } from 'esbuild';

/** Bundles the server into one executable file. It needs `libsql` and `pg` installed where it runs. */
export async function buildServer(outfile: string): Promise<void> {
  await build({
    entryPoints: [join(__dirname, '../server/src/main.ts')],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: ['libsql', 'pg'],
  });
}
