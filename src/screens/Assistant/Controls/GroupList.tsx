import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupCell } from '../../../../libs/components/GroupCell/GroupCell';
import { LongList } from '../../../../libs/components/LongList/LongList';
import { styles } from './style';

interface GroupListProps<Item> {
  items: Item[];
  renderRow(item: Item): ReactNode;
}

/** A group of any length, for a tall sheet, which has margins of its own. */
export function GroupList<Item>({ items, renderRow }: GroupListProps<Item>) {
  // A sheet has no height until it is measured. A list in its flow would set
  // that height itself, and mount thousands of rows to fill it.
  return (
    <View style={styles.room}>
      <View style={StyleSheet.absoluteFill}>
        <LongList
          data={items}
          tabIndex={0}
          contentContainerStyle={styles.flush}
          renderItem={({ item, index }) => (
            <GroupCell first={index === 0} last={index === items.length - 1}>
              {renderRow(item)}
            </GroupCell>
          )}
        />
      </View>
    </View>
  );
}
