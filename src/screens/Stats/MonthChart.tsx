import { memo } from 'react';
import type {
  CalendarSystem,
  CountdownEvent,
} from '../../../libs/common/models/event';
import { dayToDate } from '../../../libs/core/calendar/months';
import type { At } from '../../../libs/core/calendar/zone';
import { countByMonth } from '../../../libs/core/stats/figures';
import { useLocale } from '../../../libs/providers/locale';
import { useTheme } from '../../../libs/providers/theme';
import { ChartCard } from './ChartCard';
import { Columns } from './Columns';
import { Lines } from './Lines';

interface MonthChartProps {
  events: CountdownEvent[];
  calendar: CalendarSystem;
  at: At;
}

export const MonthChart = memo(({ events, calendar, at }: MonthChartProps) => {
  const { t, list, date, hijriMonth, monthIn } = useLocale();
  const theme = useTheme();
  const hijri = calendar === 'hijri';
  const items = countByMonth(events, calendar, at).map(
    ({ firstDay, count }) => ({
      key: firstDay,
      name: hijri
        ? hijriMonth(dayToDate(calendar, firstDay, at.hijriShift).m)
        : date(firstDay, 'month'),
      spoken: list([
        monthIn(calendar, firstDay),
        t('common.events', { count }),
      ]),
      count,
      color: count > 0 ? theme.accent : theme.fill,
    }),
  );
  // Hijri months have no short names, and their long ones do not fit under a column.
  const Chart = hijri ? Lines : Columns;

  return (
    <ChartCard title={t('stats.byMonth')} testID="stats-months">
      <Chart items={items} />
    </ChartCard>
  );
});
