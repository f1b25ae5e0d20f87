import type { TextInput } from 'react-native';

export function focusInPlace(input: TextInput): void {
  input.focus();
}
