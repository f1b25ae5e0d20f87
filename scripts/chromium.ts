import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

/** The system's Chromium, or the one that `CHROMIUM_PATH` names. Without either, Playwright uses its own. */
export const systemChromium =
  process.env.CHROMIUM_PATH ??
  (process.env.PATH ?? '')
    .split(delimiter)
    .map((folder) => join(folder, 'chromium'))
    .find((path) => existsSync(path));

export const launchOptions: LaunchOptions = { executablePath: systemChromium };
