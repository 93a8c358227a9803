import { useNavigation } from '@react-navigation/native';
import { CALENDARS } from '../../../libs/common/models/event';
import { THEMES } from '../../../libs/common/models/settings';
import { ChoiceRow } from '../../../libs/components/ChoiceRow/ChoiceRow';
import { Group } from '../../../libs/components/Group/Group';
import { Page } from '../../../libs/components/Page/Page';
import { Row } from '../../../libs/components/Row/Row';
import { useLocale } from '../../../libs/providers/locale';
import { useAppSelector, useSetting } from '../../../libs/redux/hooks';
import { SUBJECTS } from '../../../libs/styles/subjects';
import { TILES } from '../../../libs/styles/theme';
import { LanguageRow } from '../Language/LanguageRow';
import { AccentRow } from './AccentRow';
import { AiSection } from './Ai/AiSection';
import { DataSection } from './Data/DataSection';
import { DigitsRow } from './DigitsRow';
import { HijriShiftRow } from './HijriShiftRow';

export function Settings() {
  const { t, number } = useLocale();
  const navigation = useNavigation();
  const [theme, setTheme] = useSetting('theme');
  const [calendar, setCalendar] = useSetting('defaultCalendar');
  const categories = useAppSelector(state => state.categories.length);
  return (
    <Page tab title={t('tabs.settings')}>
      <Group>
        <LanguageRow />
        <DigitsRow />
        <ChoiceRow
          icon="contrast"
          color={TILES.slate}
          title={t('settings.appearance')}
          options={THEMES.map(key => ({
            key,
            title: t(`settings.themes.${key}`),
          }))}
          selected={theme}
          onChange={setTheme}
          testID="settings-appearance"
        />
        <AccentRow />
        <ChoiceRow
          {...SUBJECTS.date}
          title={t('settings.defaultCalendar')}
          options={CALENDARS.map(key => ({
            key,
            title: t(`calendars.${key}`),
            ...SUBJECTS[key],
          }))}
          selected={calendar}
          onChange={setCalendar}
          testID="settings-calendar"
        />
        <HijriShiftRow />
      </Group>
      <Group>
        <Row
          {...SUBJECTS.category}
          title={t('settings.categories')}
          value={number(categories)}
          onPress={() => navigation.navigate('Categories')}
          testID="settings-categories"
        />
        <Row
          icon="star"
          color={TILES.gold}
          title={t('settings.occasions')}
          onPress={() => navigation.navigate('Occasions')}
          testID="settings-occasions"
        />
        <Row
          {...SUBJECTS.reminder}
          title={t('settings.reminderCheck')}
          onPress={() => navigation.navigate('ReminderCheck')}
          testID="settings-reminder-check"
        />
        <Row
          icon="grid"
          color={TILES.blue}
          title={t('settings.widgetGuide')}
          onPress={() => navigation.navigate('WidgetGuide')}
          testID="settings-widgets"
        />
      </Group>
      <AiSection />
      <DataSection />
    </Page>
  );
}
