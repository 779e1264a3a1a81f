import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {useLayoutEffect, useRef, type ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

/** FlashList would otherwise scroll to follow the old first row, and hide a new one. */
const KEEP_SCROLL_OFFSET = {disabled: true};

/** FlashList throws when a cell's layout event arrives after the list has shrunk below that cell's old index. */
function Cell({onLayout, index: _index, ...props}: ViewProps & {index: number}): ReactElement {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={event => currentHandler.current?.(event)} />;
}

/** Every long list of the app. */
export function VirtualList<Item>(props: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      CellRendererComponent={Cell}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      {...props}
    />
  );
}
