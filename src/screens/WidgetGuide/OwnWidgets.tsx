import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';
import { WIDGET_STYLES } from '../../../libs/common/models/widget';
import { WidgetPicture } from '../../../libs/components/WidgetPicture/WidgetPicture';
import { todayOf, toInstant } from '../../../libs/core/calendar/zone';
import { eventIdFromLink } from '../../../libs/core/events/link';
import { faceAt } from '../../../libs/core/widgets/face';
import { useAt } from '../../../libs/providers/clock';
import { useServices } from '../../../libs/providers/services';
import { useTheme } from '../../../libs/providers/theme';
import { useAppSelector } from '../../../libs/redux/hooks';
import {
  makeWidgetData,
  selectWidgetSources,
} from '../../../libs/redux/selectors/widgets';
import { WIDGET } from '../../../libs/styles/widget';
import { useStyles } from './style';

/** The user's widgets as they would look on the home screen now. */
export function OwnWidgets() {
  const styles = useStyles();
  const { Gradient } = useServices().views;
  const { dark } = useTheme();
  const sources = useAppSelector(selectWidgetSources);
  const at = useAt();
  const navigation = useNavigation();

  function onOpen(link: string) {
    const id = eventIdFromLink(link);
    if (id) {
      navigation.navigate('Detail', { id });
    }
  }

  // The data depends on the day alone, so it is not made again each minute.
  const { zone, hijriShift } = at;
  const midnight = toInstant(todayOf(at), 0, zone);
  const data = useMemo(
    () => makeWidgetData(sources, { now: midnight, zone, hijriShift }),
    [sources, midnight, zone, hijriShift],
  );
  const shown = { data, face: faceAt(data, at), onOpen };

  return (
    <View style={styles.wallpaper}>
      <Gradient colors={[...WIDGET.wallpaper]} style={styles.gradient} />
      <View style={styles.widgets}>
        <View style={styles.pair}>
          {WIDGET_STYLES.map(look => (
            <View key={look} style={styles.half}>
              <WidgetPicture {...shown} size="small" look={look} />
            </View>
          ))}
        </View>
        <WidgetPicture
          {...shown}
          size="medium"
          look={dark ? 'dark' : 'light'}
        />
      </View>
    </View>
  );
}
