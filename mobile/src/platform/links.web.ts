import { Linking } from 'react-native';
import type * as Phone from './links';

/** A browser cannot tell whether an app's scheme opened anything, so only web links are tried. */
export const openLink: typeof Phone.openLink = async (url) => {
  const isWebLink = /^https?:/i.test(url);
  if (isWebLink) await Linking.openURL(url);
  return isWebLink;
};
