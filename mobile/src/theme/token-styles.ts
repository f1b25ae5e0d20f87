import { StyleSheet, type TextStyle } from 'react-native';

/** A registered style for each token. In a browser it becomes a class, where an inline one is worked out at every draw. */
export function stylesFor<Name extends string, Value, Style extends TextStyle>(
  tokens: Record<Name, Value>,
  styleOf: (value: Value) => Style,
): Record<Name, Style> {
  const styles = Object.entries<Value>(tokens).map(([name, value]) => [name, styleOf(value)] as const);
  return StyleSheet.create(Object.fromEntries(styles)) as Record<Name, Style>;
}
