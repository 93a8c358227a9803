import { View } from 'react-native';
import type { Ymd } from '../../../../libs/common/models/event';
import { Label } from '../../../../libs/components/Label/Label';
import { Touchable } from '../../../../libs/components/Touchable/Touchable';
import { weekdayOf } from '../../../../libs/core/calendar/days';
import { dateToDay } from '../../../../libs/core/calendar/months';
import { todayOf } from '../../../../libs/core/calendar/zone';
import { useAt } from '../../../../libs/providers/clock';
import { useLocale } from '../../../../libs/providers/locale';
import { useStyles } from './style';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
// Always six, so that the sheet keeps its height from month to month.
const WEEKS = [0, 1, 2, 3, 4, 5];

interface DayGridProps {
  date: Ymd;
  /** How many days can be chosen. */
  days: number;
  onChange(date: Ymd): void;
}

export function DayGrid({ date, days, onChange }: DayGridProps) {
  const locale = useLocale();
  const styles = useStyles();
  const at = useAt();
  const first = dateToDay('hijri', { ...date, d: 1 }, at.hijriShift);
  const blanks = weekdayOf(first - locale.firstWeekday);
  const today = todayOf(at) - first + 1;

  const cell = (d: number) =>
    d < 1 || d > days ? (
      <View key={d} style={styles.cell} />
    ) : (
      <Touchable
        key={d}
        role="radio"
        label={locale.hijriDate({ ...date, d })}
        aria-checked={d === date.d}
        onPress={() => onChange({ ...date, d })}
        style={styles.cell}
      >
        <View
          style={[
            styles.day,
            d === today && styles.today,
            d === date.d && styles.chosen,
          ]}
        >
          <Label
            tone={d === date.d ? 'onAccent' : 'text'}
            maxFontSizeMultiplier={1.4}
          >
            {locale.number(d)}
          </Label>
        </View>
      </Touchable>
    );

  return (
    <View role="radiogroup" aria-label={locale.hijriMonthYear(date)}>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map(column => (
          <Label
            key={column}
            variant="caption"
            tone="secondary"
            centred
            style={styles.weekday}
          >
            {locale.date(first - blanks + column, 'weekdayLetter')}
          </Label>
        ))}
      </View>
      {WEEKS.map(week => (
        <View key={week} style={styles.week}>
          {WEEKDAYS.map(column => cell(week * 7 + column - blanks + 1))}
        </View>
      ))}
    </View>
  );
}
