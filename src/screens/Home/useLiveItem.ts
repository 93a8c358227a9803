import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { AgendaItem } from '../../../libs/core/agenda/agenda';
import { countdownTo } from '../../../libs/core/calendar/countdown';
import { todayOf } from '../../../libs/core/calendar/zone';
import { useAt } from '../../../libs/providers/clock';
import { useLocale } from '../../../libs/providers/locale';

/** What a row or a card says of its event this minute, and what pressing it does. */
export function useLiveItem(item: AgendaItem) {
  const { event } = item;
  const navigation = useNavigation();
  const locale = useLocale();
  const at = useAt();
  const today = todayOf(at);
  const { when, age } = useMemo(
    () => ({
      when: locale.when(item, item.event.allDay, today),
      age: locale.age(item.event, item.day),
    }),
    [locale, item, today],
  );
  const countdown = countdownTo(item, event.allDay, at);
  return {
    countdown,
    when,
    age,
    press: {
      label: locale.list([event.title, locale.spokenCountdown(countdown), age]),
      accessibilityHint: when,
      onPress: () => navigation.navigate('Detail', { id: event.id }),
    },
  };
}
