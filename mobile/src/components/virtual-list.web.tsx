import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import type { VirtualListProps } from './virtual-list-props';

/** In a browser, FlashList mounts every row once another screen covers it. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  return <FlatList tabIndex={0} windowSize={3} initialNumToRender={6} maxToRenderPerBatch={8} {...props} />;
}
