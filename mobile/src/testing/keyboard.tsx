/** react-native-keyboard-controller's own mock, with a keyboard that a test can raise and a scroll view that has its ref's method. */
import { useImperativeHandle } from 'react';
import { ScrollView } from 'react-native';
import { create } from 'zustand';

export const useKeyboardState = create(() => ({ isVisible: false }));
export const assureFocusedInputVisible = jest.fn();

function KeyboardAwareScrollView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ assureFocusedInputVisible }));
  return <ScrollView {...props} />;
}

export const keyboardController = {
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  KeyboardAwareScrollView,
  useKeyboardState,
};
