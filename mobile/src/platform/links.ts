import { Linking } from 'react-native';

/** Resolves to false when no app takes the link. It does not ask first: `canOpenURL` needs each scheme declared at build time. */
export function openLink(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}
