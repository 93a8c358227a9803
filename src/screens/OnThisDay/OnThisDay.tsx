import type { StackProps } from '../../../libs/common/routes';
import { EmptyState } from '../../../libs/components/EmptyState/EmptyState';
import { EventTile } from '../../../libs/components/EventTile/EventTile';
import { GroupCell } from '../../../libs/components/GroupCell/GroupCell';
import { LongList } from '../../../libs/components/LongList/LongList';
import { Page } from '../../../libs/components/Page/Page';
import { Row } from '../../../libs/components/Row/Row';
import { useAt } from '../../../libs/providers/clock';
import { useLocale } from '../../../libs/providers/locale';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectAgenda } from '../../../libs/redux/selectors/agenda';
import { useAnniversaries } from './useAnniversaries';

export function OnThisDay({ navigation }: StackProps<'OnThisDay'>) {
  const { t, dateIn } = useLocale();
  const at = useAt();
  const anniversaries = useAnniversaries(
    useAppSelector(state => selectAgenda(state, at).past),
  );
  return (
    <Page title={t('onThisDay.title')} scroll={false}>
      <LongList
        data={anniversaries}
        keyExtractor={({ event }) => event.id}
        ListEmptyComponent={
          <EmptyState icon="time" title={t('onThisDay.empty')} />
        }
        renderItem={({ item: { event, day, years }, index }) => (
          <GroupCell
            first={index === 0}
            last={index === anniversaries.length - 1}
          >
            <Row
              leading={<EventTile event={event} />}
              title={event.title}
              subtitle={dateIn(event.calendar, day)}
              value={t('time.ago.years', { count: years })}
              onPress={() => navigation.navigate('Detail', { id: event.id })}
              testID="anniversary"
            />
          </GroupCell>
        )}
      />
    </Page>
  );
}
