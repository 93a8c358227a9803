import { useState } from 'react';
import type { Ymd } from '../../../../libs/common/models/event';
import { Chip } from '../../../../libs/components/Chip/Chip';
import { Group } from '../../../../libs/components/Group/Group';
import { Wrap } from '../../../../libs/components/Wrap/Wrap';
import { dateToDay, monthLength } from '../../../../libs/core/calendar/months';
import { useAt } from '../../../../libs/providers/clock';
import { useLocale } from '../../../../libs/providers/locale';
import { DayGrid } from './DayGrid';
import { MonthBar } from './MonthBar';
import { useStyles } from './style';

const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) => index + 1);

interface HijriPickerProps {
  date: Ymd;
  /** A repeating event may be set on the 30th of any month. */
  repeats: boolean;
  onChange(date: Ymd): void;
}

export function HijriPicker({ date, repeats, onChange }: HijriPickerProps) {
  const locale = useLocale();
  const styles = useStyles();
  const { hijriShift } = useAt();
  const [listingMonths, setListingMonths] = useState(false);
  const daysIn = (y: number, m: number) =>
    repeats ? 30 : monthLength('hijri', y, m);
  const moveTo = (y: number, m: number) =>
    onChange({ y, m, d: Math.min(date.d, daysIn(y, m)) });
  const clamped = date.d > monthLength('hijri', date.y, date.m);

  return (
    <Group
      footer={locale.pair(
        locale.date(dateToDay('hijri', date, hijriShift), 'full'),
        clamped ? locale.t('editor.thirtieth') : null,
      )}
    >
      <MonthBar
        date={date}
        onMove={moveTo}
        listing={listingMonths}
        onToggleList={() => setListingMonths(!listingMonths)}
      />
      {listingMonths ? (
        <Wrap role="radiogroup" style={styles.months}>
          {MONTH_NUMBERS.map(m => (
            <Chip
              key={m}
              role="radio"
              label={locale.hijriMonth(m)}
              selected={m === date.m}
              onPress={() => {
                moveTo(date.y, m);
                setListingMonths(false);
              }}
            />
          ))}
        </Wrap>
      ) : (
        <DayGrid
          date={date}
          days={daysIn(date.y, date.m)}
          onChange={onChange}
        />
      )}
    </Group>
  );
}
