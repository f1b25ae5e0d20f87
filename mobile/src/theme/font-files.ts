import { Doto_900Black } from '@expo-google-fonts/doto/900Black';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { fonts } from './tokens';

/** Imported one weight at a time: a package's index would bundle them all. */
export const fontFiles = {
  [fonts.heavy]: Nunito_800ExtraBold,
  [fonts.regular]: Nunito_600SemiBold,
  [fonts.dots]: Doto_900Black,
};
