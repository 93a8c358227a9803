import { useMemo, useState } from 'react';
import { View } from 'react-native';
import type { EventRecord } from '../../../../libs/common/models/event';
import { EmptyState } from '../../../../libs/components/EmptyState/EmptyState';
import { EventTile } from '../../../../libs/components/EventTile/EventTile';
import { Row } from '../../../../libs/components/Row/Row';
import { NO_FILTER } from '../../../../libs/core/agenda/filter';
import { useLocale } from '../../../../libs/providers/locale';
import { INLINE } from '../../../../libs/styles/metrics';
import { SearchField } from '../../Home/SearchField';
import { useShown } from '../../Home/useShown';
import { GroupList } from '../Controls/GroupList';

export function EventChooser({
  onChoose,
}: {
  onChoose(event: EventRecord): void;
}) {
  const { t, when } = useLocale();
  const [query, setQuery] = useState('');
  const { shown, today } = useShown(query, NO_FILTER);
  const items = useMemo(() => shown.upcoming.concat(shown.past), [shown]);

  return (
    <>
      <View style={INLINE}>
        <SearchField query={query} onChange={setQuery} />
      </View>
      {items.length === 0 ? (
        <EmptyState
          icon="gift"
          title={t(query ? 'home.noResultsTitle' : 'home.emptyTitle')}
          text={query ? undefined : t('home.emptyText')}
        />
      ) : (
        <GroupList
          items={items}
          renderRow={item => (
            <Row
              leading={<EventTile event={item.event} />}
              title={item.event.title}
              subtitle={when(item, item.event.allDay, today)}
              onPress={() => onChoose(item.event)}
            />
          )}
        />
      )}
    </>
  );
}
