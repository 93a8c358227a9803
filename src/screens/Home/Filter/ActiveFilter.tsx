import { View } from 'react-native';
import { IconButton } from '../../../../libs/components/IconButton/IconButton';
import { Label } from '../../../../libs/components/Label/Label';
import { type Filter, NO_FILTER } from '../../../../libs/core/agenda/filter';
import { useLocale } from '../../../../libs/providers/locale';
import { useAppSelector } from '../../../../libs/redux/hooks';
import { styles, useStyles } from '../style';

interface ActiveFilterProps {
  filter: Filter;
  onChange(filter: Filter): void;
}

export function ActiveFilter({ filter, onChange }: ActiveFilterProps) {
  const { t, list, isolate, categoryName } = useLocale();
  const names = useAppSelector(state => state.categories)
    .filter(({ id }) => filter.categoryIds.includes(id))
    .map(category => isolate(categoryName(category)));
  return (
    <View style={useStyles().strip} testID="active-filter">
      <Label variant="section" numberOfLines={2} style={styles.grow}>
        {list([
          filter.period !== 'all' && t(`home.sections.${filter.period}`),
          ...names,
        ])}
      </Label>
      <IconButton
        icon="close"
        label={t('filter.clear')}
        onPress={() => onChange(NO_FILTER)}
        testID="filter-clear"
      />
    </View>
  );
}
