import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type {
  CalendarSystem,
  CountdownEvent,
} from '../../../libs/common/models/event';
import { Label } from '../../../libs/components/Label/Label';
import type { Day } from '../../../libs/core/calendar/days';
import { dayToDate } from '../../../libs/core/calendar/months';
import type { At } from '../../../libs/core/calendar/zone';
import { countByMonth } from '../../../libs/core/stats/figures';
import { useLocale } from '../../../libs/providers/locale';
import { useTheme } from '../../../libs/providers/theme';
import { Bar } from './Bar';
import { ChartCard } from './ChartCard';
import { COLUMN_HEIGHT, useStyles } from './style';

interface MonthChartProps {
  events: CountdownEvent[];
  calendar: CalendarSystem;
  at: At;
}

export const MonthChart = memo(({ events, calendar, at }: MonthChartProps) => {
  const { t } = useTranslation();
  const locale = useLocale();
  const theme = useTheme();
  const styles = useStyles();
  const months = countByMonth(events, calendar, at);
  const most = Math.max(1, ...months.map(({ count }) => count));
  const shortName = (day: Day) =>
    calendar === 'hijri'
      ? locale.hijriMonth(dayToDate(calendar, day, at.hijriShift).m)
      : locale.date(day, 'month');

  return (
    <ChartCard
      title={t('stats.byMonth')}
      style={styles.columns}
      testID="stats-months"
    >
      {months.map(({ firstDay, count }) => {
        const height = Math.max(
          COLUMN_HEIGHT.least,
          (COLUMN_HEIGHT.most * count) / most,
        );
        return (
          <View
            key={firstDay}
            accessible
            role="listitem"
            aria-label={locale.list([
              locale.monthIn(calendar, firstDay),
              t('common.events', { count }),
            ])}
            style={[styles.column, { paddingTop: COLUMN_HEIGHT.most - height }]}
          >
            <Label variant="small" tone="secondary" centred tabular>
              {locale.number(count)}
            </Label>
            <Bar
              color={count > 0 ? theme.accent : theme.fill}
              style={[styles.columnBar, { height }]}
            />
            <Label variant="small" tone="secondary" centred>
              {shortName(firstDay)}
            </Label>
          </View>
        );
      })}
    </ChartCard>
  );
});
