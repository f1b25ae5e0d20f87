import { mkdirSync, writeFileSync } from 'node:fs';
import { get, type IncomingMessage } from 'node:http';
import { dirname } from 'node:path';
import { text } from 'node:stream/consumers';
import { startServer, type ServerProcess } from './testing/server-process';
import { suiteFolder } from './testing/suite-resources';

const hash = '0123456789abcdef0123456789abcdef';
const page = '<title>Lifting</title>';
const bundle = `/_expo/static/js/web/entry-${hash}.js`;
const font = `/assets/__node_modules/@fonts/Nunito.${hash}.ttf`;
const icon = `/assets/back.${hash}@2x.png`;
const script = 'console.log("lift");'.repeat(500);

const path = suiteFolder();
let server: ServerProcess;

beforeAll(async () => {
  const files = {
    '/index.html': page,
    '/favicon.ico': 'icon',
    [bundle]: script,
    [font]: 'font',
    [icon]: 'png',
  };
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(dirname(path('web', name)), { recursive: true });
    writeFileSync(path('web', name), content);
  }
  writeFileSync(path('secret.txt'), 'secret');
  server = await startServer({ env: { WEB_ROOT: path('web') } });
});
afterAll(() => server?.stop());

const navigate = (address: string) => fetch(server.url + address, { headers: { accept: 'text/html' } });

test.each(['/', '/movement/42', '/movement/v1.2', '/sync'])(
  '%s is the page, never stale',
  async (address) => {
    const response = await navigate(address);
    expect(await response.text()).toBe(page);
    expect(response.headers.get('cache-control')).toBe('no-cache');
    expect(response.headers.get('content-security-policy')).toContain("default-src 'self'");
  },
);

test.each([`/_expo/static/js/web/gone-${hash}.js`, '/assets/gone', '/gone.png', '/sync/pull'])(
  '%s is a 404, and not cached for good',
  async (address) => {
    const response = await fetch(server.url + address);
    expect([response.status, response.headers.get('cache-control')]).toEqual([404, null]);
  },
);

test('only files with a hash in their name are cached for good', async () => {
  const caching = async (file: string) => (await fetch(server.url + file)).headers.get('cache-control');
  for (const file of [bundle, font, icon]) expect(await caching(file)).toContain('immutable');
  expect(await caching('/favicon.ico')).toBe('no-cache');
});

test('the bundle comes compressed, as a script', async () => {
  const response = await fetch(server.url + bundle);
  expect(response.headers.get('content-encoding')).toBe('gzip');
  expect(response.headers.get('content-type')).toContain('text/javascript');
  expect(await response.text()).toBe(script);
});

test.each(['/../secret.txt', '/%2e%2e/secret.txt', '/..%2fsecret.txt', '/..%5csecret.txt', '/%00.txt'])(
  '%s reads nothing outside the folder',
  async (address) => {
    // `fetch` would resolve the dots before sending.
    const reply = await new Promise<IncomingMessage>((resolve) =>
      get(server.url, { path: address }, resolve),
    );
    expect([400, 404]).toContain(reply.statusCode);
    expect(await text(reply)).not.toContain('secret');
  },
);
