import type { ReactNode } from 'react';
import { GroupCell } from '../../../../libs/components/GroupCell/GroupCell';
import { LongList } from '../../../../libs/components/LongList/LongList';

interface GroupListProps<Item> {
  items: Item[];
  renderRow(item: Item): ReactNode;
}

/** A group of any length, for a tall sheet, which has margins of its own. */
export function GroupList<Item>({ items, renderRow }: GroupListProps<Item>) {
  return (
    <LongList
      data={items}
      tabIndex={0}
      contentContainerStyle={undefined}
      renderItem={({ item, index }) => (
        <GroupCell first={index === 0} last={index === items.length - 1}>
          {renderRow(item)}
        </GroupCell>
      )}
    />
  );
}
