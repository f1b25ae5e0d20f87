import type { TextInput, TextInputProps } from 'react-native';

export function focusInPlace(input: TextInput): void {
  input.focus();
}

/** Makes typing replace what a field holds. */
export const selectOnFocus: Pick<TextInputProps, 'selectTextOnFocus' | 'onFocus'> = {
  selectTextOnFocus: true,
};
