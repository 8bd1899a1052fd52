import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';
import {useContentPadding} from '../../helpers/layout';

// With anchoring on, a row inserted at the top would appear above the viewport.
const SCROLL_ANCHORING = {disabled: true};

interface Props<Item> extends FlashListProps<Item> {
  /** The list returns to the top whenever this changes. */
  scrollResetKey?: string;
}

export const VirtualList = <Item,>({
  scrollResetKey,
  ...listProps
}: Props<Item>) => {
  const listRef = useRef<FlashListRef<Item>>(null);
  const contentPadding = useContentPadding();

  useEffect(() => {
    listRef.current?.scrollToTop({animated: false});
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={contentPadding}
      {...listProps}
    />
  );
};
