import type {ReactElement} from 'react';
import {FlatList, type FlatListProps} from 'react-native';

/**
 * A list whose rows change order while it is shown. VirtualList moves its cells without reordering
 * them, so a screen reader would read them in their earlier order.
 */
export function ReorderingList<Item>(props: FlatListProps<Item>): ReactElement {
  // Android would clip a sliding row by its final position.
  return <FlatList removeClippedSubviews={false} {...props} />;
}
