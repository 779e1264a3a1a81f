import type {ReactElement} from 'react';
import {FlatList, type StyleProp, type ViewStyle} from 'react-native';
import {VirtualList} from 'components/VirtualList';

/** Twice the usual largest ring. Above it, mounting every row makes a reordering slow. */
const MAX_UNRECYCLED_COUNT = 32;
/** Two rows. Every row that is drawn beyond the screen also renders when the order changes. */
const DRAW_DISTANCE = 120;

interface ReorderingListProps<Item> {
  /** Selects the implementation. The length of `data` would not do, since headings come and go. */
  competitorCount: number;
  data: Item[];
  keyExtractor: (item: Item) => string;
  renderItem: (row: {item: Item; index: number}) => ReactElement;
  ListHeaderComponent: ReactElement | null;
  contentContainerStyle: StyleProp<ViewStyle>;
  testID?: string;
}

/**
 * A list of competitors whose order changes while it is shown. VirtualList moves its cells without
 * reordering them, which can keep a screen reader on the earlier order, so only a large ring uses it.
 */
export function ReorderingList<Item>({
  competitorCount,
  ...props
}: ReorderingListProps<Item>): ReactElement {
  return competitorCount > MAX_UNRECYCLED_COUNT ? (
    <VirtualList drawDistance={DRAW_DISTANCE} {...props} />
  ) : (
    // Android would clip a sliding row by its final position.
    <FlatList removeClippedSubviews={false} {...props} />
  );
}
