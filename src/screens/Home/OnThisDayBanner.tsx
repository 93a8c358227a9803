import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Icon } from '../../../libs/components/Icon/Icon';
import { Label } from '../../../libs/components/Label/Label';
import { Touchable } from '../../../libs/components/Touchable/Touchable';
import type { AgendaItem } from '../../../libs/core/agenda/agenda';
import { useLocale } from '../../../libs/providers/locale';
import { useTheme } from '../../../libs/providers/theme';
import { useAnniversaries } from '../OnThisDay/useAnniversaries';
import { styles, useStyles } from './style';

export function OnThisDayBanner({ past }: { past: AgendaItem[] }) {
  const { t, list, isolate } = useLocale();
  const navigation = useNavigation();
  const theme = useTheme();
  const themed = useStyles();
  const anniversaries = useAnniversaries(past);
  if (anniversaries.length === 0) {
    return null;
  }

  const [{ event, years }] = anniversaries;
  const more = anniversaries.length - 1;
  const text = list([
    isolate(event.title),
    t('time.ago.years', { count: years }),
    more > 0 && t('onThisDay.more', { count: more }),
  ]);
  return (
    <Touchable
      label={list([t('onThisDay.title'), text])}
      onPress={() =>
        more > 0
          ? navigation.navigate('OnThisDay')
          : navigation.navigate('Detail', { id: event.id })
      }
      style={[themed.strip, themed.onThisDay]}
      testID="on-this-day"
    >
      <Icon name="time" color={theme.accent} size={22} />
      <View style={styles.grow}>
        <Label variant="section" maxFontSizeMultiplier={1.4}>
          {t('onThisDay.title')}
        </Label>
        <Label
          variant="section"
          maxFontSizeMultiplier={1.4}
          weight="regular"
          numberOfLines={3}
        >
          {text}
        </Label>
      </View>
      <Icon name="chevron-forward" color={theme.secondary} size={18} />
    </Touchable>
  );
}
