import { setStringAsync } from 'expo-clipboard';

/** Resolves to false where the system refuses. */
export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text).catch(() => false);
}
