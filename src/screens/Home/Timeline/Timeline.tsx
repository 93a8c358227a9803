import { View } from 'react-native';
import { LongList } from '../../../../libs/components/LongList/LongList';
import { SectionTitle } from '../../../../libs/components/SectionTitle/SectionTitle';
import type { AgendaItem } from '../../../../libs/core/agenda/agenda';
import type { Shown } from '../../../../libs/core/agenda/filter';
import type { Day } from '../../../../libs/core/calendar/days';
import { useLocale } from '../../../../libs/providers/locale';
import { useAppSelector } from '../../../../libs/redux/hooks';
import { OnThisDayBanner } from '../OnThisDayBanner';
import { useStyles } from './style';
import { TimelineRow } from './TimelineRow';
import { TodayMark } from './TodayMark';

type Stop = AgendaItem | { day: Day; event?: undefined };

const keyOf = (stop: Stop) => stop.event?.id ?? 'today';
const HOLD_POSITION = { disabled: false };

export function Timeline({ shown, today }: { shown: Shown; today: Day }) {
  const { past, upcoming } = shown;
  const styles = useStyles();
  const { monthIn } = useLocale();
  const calendar = useAppSelector(state => state.settings.defaultCalendar);
  const behind: Stop[] = past.length > 0 ? [{ day: today }] : [];
  const stops = behind.concat(past).reverse().concat(upcoming);

  return (
    <>
      <View style={styles.banner}>
        <OnThisDayBanner past={past} />
      </View>
      <LongList
        data={stops}
        keyExtractor={keyOf}
        initialScrollIndex={past.length}
        maintainVisibleContentPosition={HOLD_POSITION}
        renderItem={({ item, index }) => {
          const month = monthIn(calendar, item.day);
          return (
            <>
              {(index === 0 ||
                month !== monthIn(calendar, stops[index - 1].day)) && (
                <SectionTitle style={styles.month}>{month}</SectionTitle>
              )}
              {item.event ? (
                <TimelineRow item={item} calendar={calendar} />
              ) : (
                <TodayMark today={today} calendar={calendar} />
              )}
            </>
          );
        }}
      />
    </>
  );
}
