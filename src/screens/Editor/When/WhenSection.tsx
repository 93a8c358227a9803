import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CALENDARS, REPEATS } from '../../../../libs/common/models/event';
import { ChoiceRow } from '../../../../libs/components/ChoiceRow/ChoiceRow';
import { Group } from '../../../../libs/components/Group/Group';
import { SectionTitle } from '../../../../libs/components/SectionTitle/SectionTitle';
import { Segments } from '../../../../libs/components/Segments/Segments';
import { SwitchRow } from '../../../../libs/components/SwitchRow/SwitchRow';
import { inCalendar, type When } from '../../../../libs/core/events/form';
import { useAppSelector } from '../../../../libs/redux/hooks';
import { SUBJECTS } from '../../../../libs/styles/subjects';
import { TILES } from '../../../../libs/styles/theme';
import { styles } from '../style';
import { TimeRow } from '../TimeRow';
import { useField } from '../useField';
import { DateRow } from './DateRow';
import { Outcome } from './Outcome';

export function WhenSection() {
  const { t } = useTranslation();
  const hijriShift = useAppSelector(state => state.settings.hijriShift);
  const [when, setWhen] = useField('when');
  const change = (part: Partial<When>) => setWhen({ ...when, ...part });

  return (
    <View>
      <SectionTitle>{t('editor.when')}</SectionTitle>
      <View style={styles.section}>
        <Segments
          label={t('editor.calendar')}
          options={CALENDARS.map(key => ({
            key,
            title: t(`calendars.${key}`),
            testID: `editor-${key}`,
          }))}
          selected={when.calendar}
          onChange={calendar => setWhen(inCalendar(when, calendar, hijriShift))}
        />
        <Group>
          <DateRow when={when} onChange={date => change({ date })} />
          <SwitchRow
            icon="sunny"
            color={TILES.orange}
            title={t('editor.allDay')}
            checked={when.allDay}
            onChange={allDay => change({ allDay })}
            testID="editor-all-day"
          />
          {!when.allDay && (
            <TimeRow
              time={when.time}
              onChange={time => change({ time })}
              testID="editor-time"
            />
          )}
          <ChoiceRow
            {...SUBJECTS.repeat}
            title={t('event.repeat')}
            options={REPEATS.map(key => ({
              key,
              title: t(`repeats.${key}`),
              testID: `repeat-${key}`,
            }))}
            selected={when.repeat}
            onChange={repeat => change({ repeat })}
            testID="editor-repeat"
          />
          {when.repeat === 'yearly' && (
            <SwitchRow
              icon="help"
              color={TILES.slate}
              title={t('editor.yearUnknown')}
              checked={!!when.yearUnknown}
              onChange={yearUnknown => change({ yearUnknown })}
              testID="editor-year-unknown"
            />
          )}
        </Group>
      </View>
      <Outcome when={when} />
    </View>
  );
}
