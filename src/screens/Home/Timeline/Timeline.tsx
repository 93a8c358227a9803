import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { LongList } from '../../../../libs/components/LongList/LongList';
import { SectionTitle } from '../../../../libs/components/SectionTitle/SectionTitle';
import type { Shown } from '../../../../libs/core/agenda/filter';
import type { Day } from '../../../../libs/core/calendar/days';
import { useLocale } from '../../../../libs/providers/locale';
import { useAppSelector } from '../../../../libs/redux/hooks';
import { OnThisDayBanner } from '../OnThisDayBanner';
import { type Stop, useTimelineLayout } from './layout';
import { useStyles } from './style';
import { TimelineRow } from './TimelineRow';
import { TodayMark } from './TodayMark';

const keyOf = (stop: Stop) => stop.event?.id ?? 'today';

export function Timeline({ shown, today }: { shown: Shown; today: Day }) {
  const { past, upcoming } = shown;
  const styles = useStyles();
  const { monthIn } = useLocale();
  const frame = useSafeAreaFrame();
  const calendar = useAppSelector(state => state.settings.defaultCalendar);
  const mark: Stop[] = past.length > 0 ? [{ day: today }] : [];
  const stops = mark.concat(past).reverse().concat(upcoming);
  const { monthStarts, placeOf } = useTimelineLayout(stops, calendar);
  // One past event shows above today, as a sign that there are more.
  const start = Math.max(0, past.length - 1);

  return (
    <>
      <View style={styles.banner}>
        <OnThisDayBanner past={past} />
      </View>
      <LongList
        data={stops}
        keyExtractor={keyOf}
        getItemLayout={(_, index) => placeOf(index)}
        initialScrollIndex={start}
        // The list draws what lies before its start only once it has scrolled there.
        contentContainerStyle={
          start > 0 && { minHeight: placeOf(start).offset + frame.height }
        }
        renderItem={({ item, index }) => (
          <View style={{ height: placeOf(index).length }}>
            {monthStarts.has(index) && (
              <SectionTitle style={styles.month}>
                {monthIn(calendar, item.day)}
              </SectionTitle>
            )}
            {item.event ? (
              <TimelineRow item={item} calendar={calendar} />
            ) : (
              <TodayMark today={today} calendar={calendar} />
            )}
          </View>
        )}
      />
    </>
  );
}
