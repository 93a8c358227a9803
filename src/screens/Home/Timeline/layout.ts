import { useWindowDimensions } from 'react-native';
import type { CalendarSystem } from '../../../../libs/common/models/event';
import type { AgendaItem } from '../../../../libs/core/agenda/agenda';
import type { Day } from '../../../../libs/core/calendar/days';
import { MONTHS, shiftOf } from '../../../../libs/core/calendar/months';
import { useLocale } from '../../../../libs/providers/locale';
import { useAppSelector } from '../../../../libs/redux/hooks';
import {
  LEADING,
  TEXT_VARIANTS,
  type TextVariant,
} from '../../../../libs/styles/type';

/** An event, or the mark for today. */
export type Stop = AgendaItem | { day: Day; event?: undefined };

/**
 * Where each stop lies. Heights follow from the text size alone, so that the
 * list can open at today without measuring all that went before.
 */
export function useTimelineLayout(stops: Stop[], calendar: CalendarSystem) {
  const { fontScale } = useWindowDimensions();
  const { typeface } = useLocale();
  const shift = useAppSelector(state =>
    shiftOf(calendar, state.settings.hijriShift),
  );
  const line = (variant: TextVariant) => {
    const { size, grows } = TEXT_VARIANTS[variant];
    return Math.ceil(size * LEADING[typeface] * Math.min(fontScale, grows));
  };
  const heights = {
    month: line('section') + 12,
    today: line('section') + 24,
    event: line('headline') + line('section') + 34,
  };

  const months = MONTHS[calendar];
  const monthStarts = new Set<number>();
  const offsets = [0];
  let nextMonth = -Infinity;
  stops.forEach(({ day, event }, index) => {
    let height = event ? heights.event : heights.today;
    if (day >= nextMonth) {
      nextMonth = months.start(months.indexAt(day - shift) + 1) + shift;
      monthStarts.add(index);
      height += heights.month;
    }
    offsets.push(offsets[index] + height);
  });

  return {
    monthStarts,
    placeOf: (index: number) => ({
      index,
      offset: offsets[index],
      length: offsets[index + 1] - offsets[index],
    }),
  };
}
