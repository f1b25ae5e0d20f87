import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { expect, test } from '@playwright/test';
import { buildFolder } from '../scripts/build-folder';

const web = join(buildFolder, 'web');
const builtFiles = (ending: RegExp) =>
  readdirSync(web, { recursive: true, encoding: 'utf8' }).filter((path) => ending.test(path));

test('the build holds only the fonts that the app draws with', () => {
  const fonts = builtFiles(/\.(ttf|otf|woff2?)$/).map((path) => basename(path).split('.')[0]);
  expect(fonts.sort()).toEqual(['Doto_900Black', 'Ionicons', 'Nunito_600SemiBold', 'Nunito_800ExtraBold']);
});

test('the build holds no translations of a library', () => {
  const code = builtFiles(/\.js$/).map((path) => readFileSync(join(web, path), 'utf8'));
  // French, in Zod's messages and in date-fns.
  const translated = ['Trop grand', 'presque {{count}} ans'].filter((words) =>
    code.some((text) => text.includes(words)),
  );
  expect(translated).toEqual([]);
});
