import { execFile, execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, readdirSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { Client } from 'pg';
import { startChild } from './child';
import { tempFolder } from './temp-folder';

export interface PostgresCluster {
  /** Makes an empty database, and returns its address. */
  createDatabase(): Promise<string>;
  /** Stops it as a crash would, runs `meanwhile`, and starts it again on the same port. */
  crash(meanwhile: () => Promise<void>): Promise<void>;
  stop(): Promise<void>;
}

const debianRoot = '/usr/lib/postgresql';
const debianFolders = existsSync(debianRoot)
  ? readdirSync(debianRoot).map((version) => join(debianRoot, version, 'bin'))
  : [];
const bin = [...debianFolders, ...(process.env.PATH?.split(delimiter) ?? [])].find((folder) =>
  existsSync(join(folder, 'initdb')),
);

export const postgresInstalled = bin !== undefined;

/** PostgreSQL refuses to run as root. */
function owner() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

export async function query(connectionString: string, sql: string) {
  const client = new Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

/** A PostgreSQL of its own, in a temporary folder, on loopback. */
export async function startPostgres(): Promise<PostgresCluster> {
  if (!bin) throw new Error(`PostgreSQL is not installed: no initdb in ${debianRoot} or on PATH.`);
  const folder = tempFolder();
  const user = owner();
  if (user) chownSync(folder.path, user.uid, user.gid);
  const options = { ...user, cwd: folder.path, env: { LC_ALL: 'C' } };

  const password = randomBytes(16).toString('hex');
  writeFileSync(join(folder.path, 'password'), password);
  const init = [
    '-D',
    'data',
    '-U',
    'lifting',
    '--pwfile=password',
    '-A',
    'password',
    '-E',
    'UTF8',
    '--no-sync',
  ];
  await promisify(execFile)(join(bin, 'initdb'), init, options);

  const port = await freePort();
  const run = ['-D', 'data', '-h', '127.0.0.1', '-p', String(port), '-k', ''];
  const start = () => startChild(join(bin, 'postgres'), run, options, /ready to accept connections/);
  const address = (name: string) => `postgres://lifting:${password}@127.0.0.1:${port}/${name}`;
  let postgres = await start();
  let databases = 0;

  return {
    async createDatabase() {
      const name = `sync_${++databases}`;
      await query(address('postgres'), `create database ${name}`);
      return address(name);
    },
    async crash(meanwhile) {
      await postgres.stop('SIGQUIT');
      try {
        await meanwhile();
      } finally {
        postgres = await start();
      }
    },
    async stop() {
      await postgres.stop('SIGQUIT');
      folder.remove();
    },
  };
}
