import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, size, space } from '@/theme/tokens';

/** The focused field stays this far above the keyboard: clear of the footer, with room for its message. */
const FIELD_CLEARANCE = size.button + space.section + space.pause;

/** The scrolling middle of a screen or a sheet. */
export function ScrollBody({
  children,
  endsAtEdge,
}: {
  children: ReactNode;
  endsAtEdge: boolean;
}): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={[styles.content, { paddingBottom: space.section + (endsAtEdge ? bottom : 0) }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** The actions at the thumb. They ride on top of the keyboard. */
export function Footer({ children, endsAtEdge }: { children: ReactNode; endsAtEdge: boolean }): ReactElement {
  const insets = useSafeAreaInsets();
  const bottom = endsAtEdge ? insets.bottom : 0;
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[styles.footer, { paddingBottom: bottom + space.inline }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.inline, paddingHorizontal: space.inset },
  footer: {
    gap: space.related,
    paddingHorizontal: space.inset,
    paddingTop: space.inline,
    backgroundColor: colors.page,
  },
});
