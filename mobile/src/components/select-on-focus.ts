import type { TextInputProps } from 'react-native';

/** Makes typing replace what a field holds. */
export const selectOnFocus: TextInputProps = { selectTextOnFocus: true };
