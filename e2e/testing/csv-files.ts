import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Lifter } from './lifter';

export const sample = (name: string) => readFileSync(join(__dirname, '../../mobile/src/csv/fixtures', name));

/** A log of twenty sets a day in Strong's layout, with its unit. */
export function longLog(rows: number, notes = '') {
  const lines = Array.from({ length: rows }, (_, at) => {
    const day = new Date(Date.UTC(2015, 0, 1 + Math.floor(at / 20))).toISOString().slice(0, 10);
    const lift = `Lift ${Math.floor(at / 5) % 40} (Barbell)`;
    return `${day} 18:02:11,"Day A, heavy","${lift}",${(at % 5) + 1},${40 + (at % 97) * 1.25},${1 + (at % 7)},"${notes}"`;
  });
  return ['Date,Workout Name,Exercise Name,Set Order,Weight (kg),Reps,Notes', ...lines].join('\r\n');
}

export async function openImport(lifter: Lifter) {
  await lifter.openTab('Settings');
  await lifter.tap('Import');
}

/** From the Import screen. */
export async function chooseFile(lifter: Lifter, content: string | Buffer, mimeType = 'text/csv') {
  const chooser = lifter.page.waitForEvent('filechooser');
  await lifter.tap('Choose file');
  await (await chooser).setFiles({ name: 'log.csv', mimeType, buffer: Buffer.from(content) });
}

/** Taps the button, and returns the file that the browser saves. */
export async function download(lifter: Lifter, button: string | RegExp) {
  const started = lifter.page.waitForEvent('download');
  await lifter.tap(button);
  const file = await started;
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}
