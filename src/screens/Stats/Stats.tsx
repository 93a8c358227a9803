import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../libs/components/Button/Button';
import { EmptyState } from '../../../libs/components/EmptyState/EmptyState';
import { Group } from '../../../libs/components/Group/Group';
import { Page } from '../../../libs/components/Page/Page';
import { useAt } from '../../../libs/providers/clock';
import { useAppSelector } from '../../../libs/redux/hooks';
import { Badges } from './Badges';
import { CategoryChart } from './CategoryChart';
import { MonthChart } from './MonthChart';
import { Totals } from './Totals';
import { useWhileFocused } from './useWhileFocused';

export function Stats() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The parts below are memoized, so they count nothing while these stand still.
  const events = useWhileFocused(useAppSelector(state => state.events));
  const categories = useWhileFocused(useAppSelector(state => state.categories));
  const progress = useWhileFocused(useAppSelector(state => state.progress));
  const settings = useWhileFocused(useAppSelector(state => state.settings));
  const at = useWhileFocused(useAt());

  return (
    <Page tab title={t('tabs.stats')} testID="stats">
      <Totals events={events} streak={progress.streak} at={at} />
      {events.length > 0 ? (
        <>
          <CategoryChart events={events} categories={categories} />
          <MonthChart
            events={events}
            calendar={settings.defaultCalendar}
            at={at}
          />
        </>
      ) : (
        <Group>
          <EmptyState
            icon="stats-chart"
            title={t('stats.emptyTitle')}
            text={t('stats.emptyText')}
          >
            <Button
              icon="add"
              label={t('home.add')}
              onPress={() => navigation.navigate('Editor')}
            />
          </EmptyState>
        </Group>
      )}
      <Badges events={events} progress={progress} zone={at.zone} />
    </Page>
  );
}
