import { memo } from 'react';
import type { Category } from '../../../libs/common/models/category';
import type { CountdownEvent } from '../../../libs/common/models/event';
import { countByCategory } from '../../../libs/core/stats/figures';
import { useLocale } from '../../../libs/providers/locale';
import { useTheme } from '../../../libs/providers/theme';
import { ChartCard } from './ChartCard';
import { Lines } from './Lines';

interface CategoryChartProps {
  events: CountdownEvent[];
  categories: Category[];
}

export const CategoryChart = memo(
  ({ events, categories }: CategoryChartProps) => {
    const { t, list, categoryName } = useLocale();
    const theme = useTheme();
    const items = countByCategory(events, categories).map(
      ({ category, count }) => {
        const name = category ? categoryName(category) : t('stats.noCategory');
        return {
          key: category?.id ?? name,
          name,
          spoken: list([name, t('common.events', { count })]),
          count,
          color: category?.color ?? theme.accent,
        };
      },
    );

    return (
      <ChartCard title={t('stats.byCategory')} testID="stats-categories">
        <Lines items={items} />
      </ChartCard>
    );
  },
);
