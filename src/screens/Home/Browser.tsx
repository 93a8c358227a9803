import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HOME_VIEWS } from '../../../libs/common/models/settings';
import { IconButton } from '../../../libs/components/IconButton/IconButton';
import { Segments } from '../../../libs/components/Segments/Segments';
import { isFiltering, NO_FILTER } from '../../../libs/core/agenda/filter';
import { useAppSelector, useSetting } from '../../../libs/redux/hooks';
import { ActiveFilter } from './Filter/ActiveFilter';
import { FilterSheet } from './Filter/FilterSheet';
import { Results } from './Results';
import { SearchField } from './SearchField';
import { styles } from './style';

/** The search, the filter and the choice of view, over the events that they leave. */
export function Browser() {
  const { t } = useTranslation();
  const [view, setView] = useSetting('homeView');
  const categories = useAppSelector(state => state.categories);
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState(NO_FILTER);
  const [choosing, setChoosing] = useState(false);
  // A category that has since been deleted stops filtering.
  const filter = useMemo(
    () => ({
      ...chosen,
      categoryIds: categories
        .map(({ id }) => id)
        .filter(id => chosen.categoryIds.includes(id)),
    }),
    [chosen, categories],
  );
  const clear = useCallback(() => {
    setQuery('');
    setChosen(NO_FILTER);
  }, []);

  return (
    <>
      <View style={styles.controls}>
        <View style={styles.searchLine}>
          <SearchField query={query} onChange={setQuery} />
          <IconButton
            kind={isFiltering(filter) ? 'filled' : 'field'}
            icon="options-outline"
            label={t('filter.title')}
            onPress={() => setChoosing(true)}
            style={styles.filterButton}
            testID="filter"
          />
        </View>
        <Segments
          label={t('home.view')}
          options={HOME_VIEWS.map(key => ({
            key,
            title: t(`home.views.${key}`),
            testID: `view-${key}`,
          }))}
          selected={view}
          onChange={setView}
        />
        {isFiltering(filter) && (
          <ActiveFilter filter={filter} onChange={setChosen} />
        )}
      </View>
      <Results view={view} query={query} filter={filter} onClear={clear} />
      <FilterSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        filter={filter}
        onChange={setChosen}
      />
    </>
  );
}
