import { useState } from 'react';
import { BUILT_IN_CATEGORIES } from '../../../libs/common/models/category';
import { AddEventsButton } from '../../../libs/components/AddEventsButton/AddEventsButton';
import { CheckRow } from '../../../libs/components/CheckRow/CheckRow';
import { Group } from '../../../libs/components/Group/Group';
import { Page } from '../../../libs/components/Page/Page';
import { Row } from '../../../libs/components/Row/Row';
import { currentOccurrence } from '../../../libs/core/calendar/occurrence';
import {
  occasionEvent,
  OCCASIONS,
} from '../../../libs/core/occasions/occasions';
import { useAt } from '../../../libs/providers/clock';
import { useLocale } from '../../../libs/providers/locale';
import { useAppSelector } from '../../../libs/redux/hooks';

export function Occasions() {
  const locale = useLocale();
  const { t } = locale;
  const at = useAt();
  const events = useAppSelector(state => state.events);
  const categories = useAppSelector(state => state.categories);
  const [ticked, setTicked] = useState<Partial<Record<string, boolean>>>({});

  const choices = OCCASIONS.map(occasion => ({
    ...occasion,
    event: occasionEvent(
      occasion,
      t(`occasions.names.${occasion.key}`),
      categories,
      at,
    ),
    added: events.some(({ id }) => id === occasion.id),
  }));
  const chosen = choices
    .filter(({ key, added }) => ticked[key] && !added)
    .map(({ event }) => event);

  return (
    <Page
      title={t('settings.occasions')}
      footer={<AddEventsButton events={chosen} testID="occasions-add" />}
    >
      <Group footer={t('occasions.hint')}>
        {choices.map(({ key, icon, event, added }) => {
          const { day } = currentOccurrence(event, at);
          const row = {
            icon,
            color: BUILT_IN_CATEGORIES.holidays.color,
            title: event.title,
            subtitle: `${locale.dateIn('gregorian', day)}\n${locale.dateIn('hijri', day)}`,
            testID: `occasion-${key}`,
          };
          return added ? (
            <Row
              key={key}
              {...row}
              value={t('calendarImport.reasons.alreadyAdded')}
            />
          ) : (
            <CheckRow
              key={key}
              {...row}
              checked={!!ticked[key]}
              onChange={checked =>
                setTicked(all => ({ ...all, [key]: checked }))
              }
            />
          );
        })}
      </Group>
    </Page>
  );
}
