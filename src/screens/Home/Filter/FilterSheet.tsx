import { View } from 'react-native';
import { SORT_ORDERS } from '../../../../libs/common/models/settings';
import { Button } from '../../../../libs/components/Button/Button';
import { Chip } from '../../../../libs/components/Chip/Chip';
import { Group } from '../../../../libs/components/Group/Group';
import { OptionRow } from '../../../../libs/components/OptionRow/OptionRow';
import { SectionTitle } from '../../../../libs/components/SectionTitle/SectionTitle';
import { Segments } from '../../../../libs/components/Segments/Segments';
import { Sheet } from '../../../../libs/components/Sheet/Sheet';
import { Wrap } from '../../../../libs/components/Wrap/Wrap';
import { type Filter, PERIODS } from '../../../../libs/core/agenda/filter';
import { useLocale } from '../../../../libs/providers/locale';
import { useAppSelector, useSetting } from '../../../../libs/redux/hooks';

interface FilterSheetProps {
  visible: boolean;
  onClose(): void;
  filter: Filter;
  onChange(filter: Filter): void;
}

export function FilterSheet({ filter, onChange, ...sheet }: FilterSheetProps) {
  const { t, categoryName } = useLocale();
  const categories = useAppSelector(state => state.categories);
  const [sortOrder, setSortOrder] = useSetting('sortOrder');
  const { categoryIds } = filter;
  const toggle = (id: string) =>
    onChange({
      ...filter,
      categoryIds: categoryIds.includes(id)
        ? categoryIds.filter(other => other !== id)
        : [...categoryIds, id],
    });

  return (
    <Sheet {...sheet} title={t('filter.title')}>
      <Segments
        label={t('filter.show')}
        options={PERIODS.map(key => ({
          key,
          title: t(`home.sections.${key}`),
          testID: `period-${key}`,
        }))}
        selected={filter.period}
        onChange={period => onChange({ ...filter, period })}
      />
      {categories.length > 0 && (
        <View>
          <SectionTitle>{t('settings.categories')}</SectionTitle>
          <Wrap>
            {categories.map(category => (
              <Chip
                key={category.id}
                label={categoryName(category)}
                color={category.color}
                selected={categoryIds.includes(category.id)}
                onPress={() => toggle(category.id)}
                testID="filter-category"
              />
            ))}
          </Wrap>
        </View>
      )}
      <Group title={t('filter.sort')}>
        {SORT_ORDERS.map(key => (
          <OptionRow
            key={key}
            title={t(`filter.orders.${key}`)}
            checked={key === sortOrder}
            onPress={() => setSortOrder(key)}
            testID={`sort-${key}`}
          />
        ))}
      </Group>
      <Button
        label={t('common.done')}
        onPress={sheet.onClose}
        testID="filter-done"
      />
    </Sheet>
  );
}
