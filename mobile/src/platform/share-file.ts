import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ExportFile } from '@/csv/export';

const folder = (): Directory => new Directory(Paths.cache, 'export');

/** Called before the next export, not when the share sheet closes: on Android the receiving app may read the file after that. */
export function clearSharedFiles(): void {
  if (folder().exists) folder().delete();
}

export async function shareCsv({ name, bytes }: ExportFile): Promise<void> {
  const file = new File(folder(), name);
  file.create({ intermediates: true, overwrite: true });
  // Synchronous in this SDK, and a promise in the next.
  await Promise.resolve(file.write(bytes));
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
