import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { StackProps } from '../../../libs/common/routes';
import { Group } from '../../../libs/components/Group/Group';
import { Label } from '../../../libs/components/Label/Label';
import { agendaItem } from '../../../libs/core/agenda/agenda';
import { useAt } from '../../../libs/providers/clock';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectEvent } from '../../../libs/redux/selectors/events';
import { SPACE } from '../../../libs/styles/metrics';
import { Actions } from './Actions';
import { CalendarBanner } from './CalendarBanner';
import { Checklist } from './Checklist';
import { Facts } from './Facts';
import { Hero } from './Hero';
import { Reminders } from './Reminders';
import { styles } from './style';
import { Toolbar } from './Toolbar';
import { Wait } from './Wait';

export function Detail({ route, navigation }: StackProps<'Detail'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const at = useAt();
  const focused = useIsFocused();
  const [scrolled, setScrolled] = useState(false);
  const event = useAppSelector(state => selectEvent(state, route.params.id));

  useEffect(() => {
    if (!event && focused) {
      navigation.goBack();
    }
  }, [event, focused, navigation]);

  if (!event) {
    return null;
  }
  const item = agendaItem(event, at);
  return (
    <View style={styles.screen} testID="detail">
      {focused && <StatusBar barStyle="light-content" />}
      <Toolbar item={item} solid={scrolled} />
      <ScrollView
        onScroll={({ nativeEvent }) =>
          setScrolled(nativeEvent.contentOffset.y > SPACE.xl)
        }
        scrollEventThrottle={32}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <Hero item={item} />
        <View style={styles.body}>
          {!item.past && <Wait item={item} />}
          <Facts item={item} />
          <CalendarBanner event={event} />
          {event.checklist.length > 0 && <Checklist items={event.checklist} />}
          {event.reminders.length > 0 && <Reminders event={event} />}
          {event.notes !== '' && (
            <Group padded title={t('event.notes')}>
              <Label variant="callout" selectable>
                {event.notes}
              </Label>
            </Group>
          )}
          <Actions event={event} />
        </View>
      </ScrollView>
    </View>
  );
}
