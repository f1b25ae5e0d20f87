import { expect } from '@playwright/test';
import type { Lifter } from './lifter';

export const syncStatus = (lifter: Lifter) => lifter.control('region', 'Sync status');

export const syncSwitch = (lifter: Lifter) => lifter.control('switch', 'Cloud sync');

export async function openSync(lifter: Lifter) {
  await lifter.openTab('Settings');
  await lifter.tap('Cloud Sync');
}

export async function closeSheet(lifter: Lifter) {
  await lifter.tap('Close');
  await expect(lifter.page.locator('[role=dialog]')).toHaveCount(0);
}

/** From the Cloud Sync screen. */
export async function readCode(lifter: Lifter) {
  await lifter.tap('Show sync code');
  const words = lifter.control('list', 'Sync code').getByRole('listitem');
  await expect(words).toHaveCount(12);
  const code = (await words.allTextContents()).map((word) => word.replace(/\d+/, '')).join(' ');
  await closeSheet(lifter);
  return code;
}

/** Returns the code. Ends on the Cloud Sync screen, as do the next two. */
export async function startBackup(lifter: Lifter) {
  await openSync(lifter);
  await syncSwitch(lifter).click();
  await lifter.tap('Start a new backup');
  await expect(syncStatus(lifter)).toContainText('Up to date');
  return readCode(lifter);
}

export async function join(lifter: Lifter, code: string) {
  await openSync(lifter);
  await syncSwitch(lifter).click();
  await lifter.tap('Enter sync code');
  await lifter.fill({ 'Sync code': code });
  await lifter.tap('Join');
  await expect(syncStatus(lifter)).toContainText('Up to date');
}

export async function syncNow(lifter: Lifter, outcome = 'Up to date') {
  await openSync(lifter);
  const pulled = lifter.page.waitForResponse('**/sync/pull');
  await lifter.tap('Sync now');
  await pulled;
  await expect(syncStatus(lifter)).toContainText(outcome);
}
