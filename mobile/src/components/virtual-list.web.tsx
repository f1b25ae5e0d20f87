import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import type { VirtualListProps } from './virtual-list-props';

const tuning = {
  tabIndex: 0,
  windowSize: 3,
  initialNumToRender: 6,
  maxToRenderPerBatch: 8,
  // Without it, a change in the header draws every row again.
  strictMode: true,
} as const;

/** In a browser, FlashList mounts every row once another screen covers it. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  return <FlatList {...tuning} {...props} />;
}
