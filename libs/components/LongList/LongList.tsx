import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';
import { Keyboard } from 'react-native';
import { styles } from './style';

// By default a list holds still when rows arrive above, which would hide a new first row.
const SHOW_NEW_ROWS = { disabled: true };

interface LongListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A list that mounts only what is near the screen, inside a page's margins. */
export function LongList<Item>(props: LongListProps<Item>) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}
