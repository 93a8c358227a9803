import { useTranslation } from 'react-i18next';
import type { ChecklistItem } from '../../../libs/common/models/event';
import { CheckRow } from '../../../libs/components/CheckRow/CheckRow';
import { Group } from '../../../libs/components/Group/Group';
import { useServices } from '../../../libs/providers/services';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { tickChecklistItem } from '../../../libs/redux/thunks/events';

export function Checklist({ items }: { items: ChecklistItem[] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const done = items.filter(item => item.done).length;
  return (
    <Group title={t('detail.checklistCount', { done, total: items.length })}>
      {items.map(item => (
        <CheckRow
          key={item.id}
          title={item.text}
          checked={item.done}
          struck={item.done}
          tone={item.done ? 'secondary' : 'text'}
          onChange={checked => {
            haptics.tap();
            dispatch(tickChecklistItem(item, checked));
          }}
          testID="checklist-item"
        />
      ))}
    </Group>
  );
}
