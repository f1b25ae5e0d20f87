import { execSync } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { Lifter } from '../e2e/testing/lifter';
import { join as joinBackup, startBackup } from '../e2e/testing/syncing';
import { startChild } from '../server/src/testing/child';
import { tempFolder } from '../server/src/testing/temp-folder';

const root = join(__dirname, '..');
const run = (command: string, cwd: string) =>
  execSync(command, { cwd, encoding: 'utf8', stdio: 'pipe' }).trim();

const sources = {
  'a packed tarball': (folder: string) =>
    join(folder, run(`npm pack --silent --pack-destination "${folder}"`, root)),
  'a git URL': () => `git+file://${root}`,
};

for (const [name, source] of Object.entries(sources)) {
  test(`installed from ${name}, it logs a result and syncs it`, async ({ browser }) => {
    const home = tempFolder();
    writeFileSync(join(home.path, 'package.json'), '{}');
    run(`npm install "${source(home.path)}"`, home.path);
    const env = { PATH: process.env.PATH, HOME: home.path, PORT: '0' };
    const listening = /Listening on (\S+)\n/;
    const server = await startChild(
      'node_modules/.bin/lifting-records-tracker',
      [],
      { cwd: home.path, env },
      listening,
    );
    const openDevice = async () => {
      const page = await browser.newPage();
      await page.goto(listening.exec(server.output())![1]);
      return new Lifter(page);
    };

    try {
      const [first, second] = [await openDevice(), await openDevice()];
      await first.createMovement('Back Squat');
      await first.log({ Load: '120', Reps: '1' });
      await joinBackup(second, await startBackup(first));
      await second.openMovement('Back Squat');
      await expect(second.record).toContainText('120 kg');
      const files = readdirSync(home.path, { recursive: true, encoding: 'utf8' });
      expect(
        files.filter((path) => path.endsWith('sync.db') && !path.startsWith('node_modules')),
      ).toHaveLength(1);
    } finally {
      await server.stop();
      home.remove();
    }
  });
}
