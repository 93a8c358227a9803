import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type Category,
  suggestedIcon,
} from '../../../libs/common/models/category';
import { Button } from '../../../libs/components/Button/Button';
import { EmptyState } from '../../../libs/components/EmptyState/EmptyState';
import { Group } from '../../../libs/components/Group/Group';
import { Page } from '../../../libs/components/Page/Page';
import { Row } from '../../../libs/components/Row/Row';
import { countByCategory } from '../../../libs/core/stats/figures';
import { useLocale } from '../../../libs/providers/locale';
import { useAppSelector } from '../../../libs/redux/hooks';
import { CategorySheet } from './CategorySheet';

export function Categories() {
  const { t } = useTranslation();
  const locale = useLocale();
  const events = useAppSelector(state => state.events);
  const categories = useAppSelector(state => state.categories);
  const [sheet, setSheet] = useState<{ category?: Category } | null>(null);
  const counts = useMemo(
    () =>
      new Map(
        countByCategory(events, categories).map(row => [
          row.category,
          row.count,
        ]),
      ),
    [events, categories],
  );

  return (
    <Page
      title={t('settings.categories')}
      footer={
        <Button
          icon="add"
          label={t('editor.newCategory')}
          onPress={() => setSheet({})}
          testID="category-add"
        />
      }
    >
      {categories.length > 0 ? (
        <Group>
          {categories.map(category => (
            <Row
              key={category.id}
              icon={suggestedIcon(category.id)}
              color={category.color}
              title={locale.categoryName(category)}
              value={t('common.events', { count: counts.get(category) ?? 0 })}
              onPress={() => setSheet({ category })}
              testID="category-row"
            />
          ))}
        </Group>
      ) : (
        <EmptyState
          icon="pricetags"
          title={t('categories.emptyTitle')}
          text={t('categories.emptyText')}
        />
      )}
      <CategorySheet
        visible={sheet !== null}
        category={sheet?.category}
        onClose={() => setSheet(null)}
      />
    </Page>
  );
}
