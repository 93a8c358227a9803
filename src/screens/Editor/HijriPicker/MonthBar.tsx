import { useState } from 'react';
import { View } from 'react-native';
import type { Ymd } from '../../../../libs/common/models/event';
import { Icon } from '../../../../libs/components/Icon/Icon';
import { IconButton } from '../../../../libs/components/IconButton/IconButton';
import { Input } from '../../../../libs/components/Input/Input';
import { Label } from '../../../../libs/components/Label/Label';
import { Note } from '../../../../libs/components/Note/Note';
import { Touchable } from '../../../../libs/components/Touchable/Touchable';
import { YEAR_RANGE } from '../../../../libs/core/calendar/validate';
import { parseWholeNumber } from '../../../../libs/core/text/digits';
import { useLocale } from '../../../../libs/providers/locale';
import { useTheme } from '../../../../libs/providers/theme';
import { useStyles } from './style';

const { first, last } = YEAR_RANGE.hijri;

const isYear = (y: number | null): y is number =>
  y !== null && y >= first && y <= last;

interface MonthBarProps {
  date: Ymd;
  onMove(y: number, m: number): void;
  listing: boolean;
  onToggleList(): void;
}

export function MonthBar({
  date: { y, m },
  onMove,
  listing,
  onToggleList,
}: MonthBarProps) {
  const { t, number, hijriMonth } = useLocale();
  const theme = useTheme();
  const styles = useStyles();
  // What is in the year field while it is not yet a year.
  const [unfinished, setUnfinished] = useState<string | null>(null);

  const step = (year: number, month: number) => ({
    disabled: !isYear(year),
    onPress() {
      setUnfinished(null);
      onMove(year, month);
    },
  });

  function typeYear(text: string) {
    const year = parseWholeNumber(text);
    setUnfinished(isYear(year) ? null : text);
    if (isYear(year)) {
      onMove(year, m);
    }
  }

  return (
    <>
      <View style={styles.bar}>
        <IconButton
          icon="chevron-back"
          label={t('editor.previousMonth')}
          {...(m === 1 ? step(y - 1, 12) : step(y, m - 1))}
        />
        <Touchable
          label={hijriMonth(m)}
          aria-expanded={listing}
          onPress={onToggleList}
          style={styles.month}
          testID="hijri-month"
        >
          <Label variant="headline" centred style={styles.monthName}>
            {hijriMonth(m)}
          </Label>
          <Icon
            name={listing ? 'chevron-up' : 'chevron-down'}
            color={theme.accent}
            size={16}
          />
        </Touchable>
        <Input
          variant="headline"
          label={t('editor.year')}
          value={unfinished ?? number(y)}
          onChangeText={typeYear}
          inputMode="numeric"
          selectTextOnFocus
          maxFontSizeMultiplier={1.3}
          style={styles.year}
          testID="hijri-year"
        />
        <IconButton
          icon="chevron-forward"
          label={t('editor.nextMonth')}
          {...(m === 12 ? step(y + 1, 1) : step(y, m + 1))}
        />
      </View>
      {unfinished !== null && (
        <Note error>{t('common.wholeNumber', { min: first, max: last })}</Note>
      )}
    </>
  );
}
