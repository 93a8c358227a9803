import type { EventRecord } from '../../common/models/event';
import { useAppSelector } from '../../redux/hooks';
import { selectCategory } from '../../redux/selectors/events';
import { NO_CATEGORY_COLOR } from '../../styles/theme';
import { knownIcon } from '../../styles/icons';

export type EventLookSource = Pick<EventRecord, 'icon' | 'categoryId'>;

/** An event's icon, and its category's colour. */
export function useEventLook({ icon, categoryId }: EventLookSource) {
  const color = useAppSelector(
    state => selectCategory(state, categoryId)?.color,
  );
  return { icon: knownIcon(icon), color: color ?? NO_CATEGORY_COLOR };
}
