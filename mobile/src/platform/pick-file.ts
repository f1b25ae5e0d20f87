import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { CsvFile } from '@/csv/table';

/** Hands the chosen file to `read`, unless the picker is cancelled. The file is gone afterwards. */
export async function pickFile(read: (file: CsvFile) => Promise<void>): Promise<void> {
  // Any type: mail and cloud apps label a CSV as anything from Excel to octet-stream.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return;
  const copy = new File(asset.uri);
  try {
    // The size of the copy, because an Android provider need not give one.
    await read({ name: asset.name, size: copy.size, bytes: () => copy.bytes() });
  } finally {
    if (copy.exists) copy.delete();
  }
}
