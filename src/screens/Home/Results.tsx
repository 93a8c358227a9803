import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { HomeView } from '../../../libs/common/models/settings';
import { Button } from '../../../libs/components/Button/Button';
import { EmptyState } from '../../../libs/components/EmptyState/EmptyState';
import { Label } from '../../../libs/components/Label/Label';
import { countShown, type Filter } from '../../../libs/core/agenda/filter';
import { useAppSelector } from '../../../libs/redux/hooks';
import { EventList } from './List/EventList';
import { styles } from './style';
import { Timeline } from './Timeline/Timeline';
import { useShown } from './useShown';
import { Wallet } from './Wallet/Wallet';

// The minute tick stops here unless it changed what is shown.
const VIEWS = {
  list: memo(EventList),
  timeline: memo(Timeline),
  wallet: memo(Wallet),
};

interface ResultsProps {
  view: HomeView;
  query: string;
  filter: Filter;
  onClear(): void;
}

export const Results = memo(
  ({ view, query, filter, onClear }: ResultsProps) => {
    const { t } = useTranslation();
    const sortOrder = useAppSelector(state => state.settings.sortOrder);
    const { shown, near, today } = useShown(query, filter);
    const Events = VIEWS[view];

    if (countShown(shown) === 0) {
      return (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.noResults}
        >
          <EmptyState
            icon="search"
            title={t('home.noResultsTitle')}
            text={t('home.noResultsText')}
          >
            <Button
              kind="tinted"
              label={t('home.clearAll')}
              onPress={onClear}
            />
          </EmptyState>
        </ScrollView>
      );
    }
    return (
      <>
        {near && (
          <Label
            role="status"
            variant="caption"
            tone="secondary"
            style={styles.controls}
          >
            {t('home.nearSpellings')}
          </Label>
        )}
        {/* A new question starts from the view's beginning. */}
        <Events
          key={JSON.stringify([query, filter, sortOrder])}
          shown={shown}
          today={today}
        />
      </>
    );
  },
);
