import type { Ref } from 'react';
import { FlatList, type FlatListProps, Keyboard } from 'react-native';
import { styles } from './style';

interface LongListProps<Item> extends FlatListProps<Item> {
  ref?: Ref<FlatList<Item>>;
}

/** A list that mounts only what is near the screen, inside a page's margins. */
export function LongList<Item>({
  contentContainerStyle,
  ...props
}: LongListProps<Item>) {
  return (
    <FlatList
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}
