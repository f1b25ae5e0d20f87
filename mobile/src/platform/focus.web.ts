import type * as Phone from './focus';

/** A browser would scroll the whole page to a field in a sheet that is still sliding in. */
export const focusInPlace: typeof Phone.focusInPlace = (input) => {
  (input as unknown as HTMLElement).focus({ preventScroll: true });
};
