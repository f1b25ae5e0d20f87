import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ExportFile } from '@/csv/export';
import { appendBytes } from './append-bytes';

const folder = (): Directory => new Directory(Paths.cache, 'export');

/** Called before the next export, not when the share sheet closes: on Android the receiving app may read the file after that. */
export function clearSharedFiles(): void {
  if (folder().exists) folder().delete();
}

let isSharing = false;

/** Does nothing while a share sheet is open: Android refuses a second one, and iOS would stack it. */
export async function shareCsv({ name, bytes }: ExportFile): Promise<void> {
  if (isSharing) return;
  isSharing = true;
  try {
    const file = new File(folder(), name);
    file.create({ intermediates: true, overwrite: true });
    appendBytes(file, bytes);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  } finally {
    isSharing = false;
  }
}
