import type * as Phone from './back-key';

export const onBackKey: typeof Phone.onBackKey = (handle) => {
  const listener = (event: KeyboardEvent): void => {
    if (event.key === 'Escape') handle();
  };
  // Captured, because a text input keeps its key presses to itself.
  document.addEventListener('keydown', listener, true);
  return () => document.removeEventListener('keydown', listener, true);
};
