import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../libs/components/IconButton/IconButton';
import { Label } from '../../../libs/components/Label/Label';
import { Page } from '../../../libs/components/Page/Page';
import { todayOf } from '../../../libs/core/calendar/zone';
import { useAt } from '../../../libs/providers/clock';
import { useLocale } from '../../../libs/providers/locale';
import { useAppSelector } from '../../../libs/redux/hooks';
import { Browser } from './Browser';
import { NoEvents } from './NoEvents';

function TodaysDate() {
  const { pair, date, dateIn } = useLocale();
  const today = todayOf(useAt());
  return (
    <Label
      variant="caption"
      tone="secondary"
      maxFontSizeMultiplier={1.3}
      testID="today"
    >
      {pair(date(today, 'heading'), dateIn('hijri', today))}
    </Label>
  );
}

export function Home() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const empty = useAppSelector(state => state.events.length === 0);
  return (
    <Page
      tab
      scroll={empty}
      title={t('common.appName')}
      subtitle={<TodaysDate />}
      trailing={
        <IconButton
          kind="filled"
          icon="add"
          label={t('home.add')}
          onPress={() => navigation.navigate('Editor')}
          testID="event-add"
        />
      }
    >
      {empty ? <NoEvents /> : <Browser />}
    </Page>
  );
}
