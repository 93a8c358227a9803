import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Category } from '../../../libs/common/models/category';
import type { CountdownEvent } from '../../../libs/common/models/event';
import { Label } from '../../../libs/components/Label/Label';
import { countByCategory } from '../../../libs/core/stats/figures';
import { useLocale } from '../../../libs/providers/locale';
import { useTheme } from '../../../libs/providers/theme';
import { Bar } from './Bar';
import { ChartCard } from './ChartCard';
import { useStyles } from './style';

const DIGIT_WIDTH = 9;

interface CategoryChartProps {
  events: CountdownEvent[];
  categories: Category[];
}

export const CategoryChart = memo(
  ({ events, categories }: CategoryChartProps) => {
    const { t } = useTranslation();
    const locale = useLocale();
    const theme = useTheme();
    const styles = useStyles();
    const { fontScale } = useWindowDimensions();
    const rows = countByCategory(events, categories);
    const most = Math.max(...rows.map(({ count }) => count));
    // Figures of one width leave every bar the same scale.
    const figure = {
      minWidth: locale.number(most).length * DIGIT_WIDTH * fontScale,
    };

    return (
      <ChartCard
        title={t('stats.byCategory')}
        style={styles.lines}
        testID="stats-categories"
      >
        {rows.map(({ category, count }) => {
          const name = category
            ? locale.categoryName(category)
            : t('stats.noCategory');
          return (
            <View
              key={category?.id ?? name}
              accessible
              role="listitem"
              aria-label={locale.list([name, t('common.events', { count })])}
              style={styles.line}
            >
              <Label variant="caption" style={styles.lineName}>
                {name}
              </Label>
              <View style={styles.track}>
                <Bar
                  color={category?.color ?? theme.accent}
                  style={[
                    styles.lineBar,
                    { width: `${(100 * count) / most}%` },
                  ]}
                />
              </View>
              <View style={[styles.lineFigure, figure]}>
                <Label variant="caption" weight="semibold" tabular>
                  {locale.number(count)}
                </Label>
              </View>
            </View>
          );
        })}
      </ChartCard>
    );
  },
);
