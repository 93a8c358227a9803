import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CountdownEvent } from '../../../libs/common/models/event';
import type { Streak } from '../../../libs/common/models/progress';
import { Label } from '../../../libs/components/Label/Label';
import type { At } from '../../../libs/core/calendar/zone';
import { countUpcoming } from '../../../libs/core/stats/figures';
import { useLocale } from '../../../libs/providers/locale';
import { useStyles } from './style';
import { Tile } from './Tile';

interface TotalsProps {
  events: CountdownEvent[];
  streak: Streak | null;
  at: At;
}

export const Totals = memo(({ events, streak, at }: TotalsProps) => {
  const { t } = useTranslation();
  const locale = useLocale();
  const styles = useStyles();
  const totals = [
    { label: t('stats.events'), count: events.length },
    { label: t('home.sections.upcoming'), count: countUpcoming(events, at) },
    // Whoever reads this has the app open today.
    { label: t('stats.streak'), count: streak?.days ?? 1 },
  ];
  return (
    <View role="list" style={styles.tiles} testID="stats-totals">
      {totals.map(({ label, count }) => (
        <Tile
          key={label}
          label={locale.list([label, locale.number(count)])}
          style={styles.total}
        >
          <Label
            variant={events.length < 1000 ? 'largeTitle' : 'title'}
            weight="semibold"
            tone="accent"
          >
            {locale.number(count)}
          </Label>
          <Label variant="caption" tone="secondary">
            {label}
          </Label>
        </Tile>
      ))}
    </View>
  );
});
