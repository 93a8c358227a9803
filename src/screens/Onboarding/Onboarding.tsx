import { Image, View } from 'react-native';
import logo from '../../../assets/logo.png';
import { CALENDARS } from '../../../libs/common/models/event';
import { THEMES } from '../../../libs/common/models/settings';
import type { StackProps } from '../../../libs/common/routes';
import { Button } from '../../../libs/components/Button/Button';
import { Group } from '../../../libs/components/Group/Group';
import { Label } from '../../../libs/components/Label/Label';
import { OptionRow } from '../../../libs/components/OptionRow/OptionRow';
import { Page } from '../../../libs/components/Page/Page';
import { SectionTitle } from '../../../libs/components/SectionTitle/SectionTitle';
import { Segments } from '../../../libs/components/Segments/Segments';
import { todayOf } from '../../../libs/core/calendar/zone';
import { useAt } from '../../../libs/providers/clock';
import { useLocale } from '../../../libs/providers/locale';
import { useSetting } from '../../../libs/redux/hooks';
import { SUBJECTS } from '../../../libs/styles/subjects';
import { LanguageRow } from '../Language/LanguageRow';
import { styles } from './style';

export function Onboarding({ navigation }: StackProps<'Onboarding'>) {
  const { t, dateIn } = useLocale();
  const today = todayOf(useAt());
  const [theme, setTheme] = useSetting('theme');
  const [calendar, setCalendar] = useSetting('defaultCalendar');
  return (
    <Page
      footer={
        <Button
          label={t('common.continue')}
          onPress={() => navigation.replace('NotificationRequest')}
          testID="onboarding-next"
        />
      }
    >
      <View style={styles.welcome}>
        <Image aria-hidden source={logo} style={styles.logo} />
        <Label role="heading" variant="largeTitle" centred>
          {t('common.appName')}
        </Label>
        <Label tone="secondary" centred>
          {t('onboarding.tagline')}
        </Label>
      </View>
      <Group>
        <LanguageRow />
      </Group>
      <View>
        <SectionTitle>{t('settings.appearance')}</SectionTitle>
        <Segments
          label={t('settings.appearance')}
          options={THEMES.map(key => ({
            key,
            title: t(`settings.themes.${key}`),
          }))}
          selected={theme}
          onChange={setTheme}
        />
      </View>
      <Group title={t('settings.defaultCalendar')}>
        {CALENDARS.map(key => (
          <OptionRow
            key={key}
            {...SUBJECTS[key]}
            title={t(`calendars.${key}`)}
            value={dateIn(key, today)}
            checked={key === calendar}
            onPress={() => setCalendar(key)}
          />
        ))}
      </Group>
    </Page>
  );
}
