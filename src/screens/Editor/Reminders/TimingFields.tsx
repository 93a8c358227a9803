import { View } from 'react-native';
import { LIMITS } from '../../../../libs/common/limits';
import type {
  ReminderTiming,
  Schedule,
} from '../../../../libs/common/models/event';
import { Chip } from '../../../../libs/components/Chip/Chip';
import { Group } from '../../../../libs/components/Group/Group';
import { Input } from '../../../../libs/components/Input/Input';
import { Note } from '../../../../libs/components/Note/Note';
import { Row } from '../../../../libs/components/Row/Row';
import { Wrap } from '../../../../libs/components/Wrap/Wrap';
import { toWallTime } from '../../../../libs/core/calendar/zone';
import {
  reminderPresets,
  type TypedTiming,
  typedTimingSchema,
} from '../../../../libs/core/events/reminderForm';
import { nextFireTime } from '../../../../libs/core/reminders/fireTime';
import { useAt } from '../../../../libs/providers/clock';
import { useLocale } from '../../../../libs/providers/locale';
import { TILES } from '../../../../libs/styles/theme';
import { TimeRow } from '../TimeRow';
import { styles } from './style';
import { UnitRow } from './UnitRow';

interface TimingFieldsProps {
  event: Schedule;
  timing: TypedTiming;
  onChange(timing: TypedTiming): void;
}

function WhenItRings({
  event,
  timing,
}: {
  event: Schedule;
  timing: ReminderTiming;
}) {
  const { t, date, time } = useLocale();
  const at = useAt();
  const fireAt = nextFireTime(event, timing, at);
  if (fireAt === null) {
    return <Note error>{t('reminderEditor.passed')}</Note>;
  }
  const { day, minute } = toWallTime(fireAt, at.zone);
  return (
    <Note>
      {t('reminderEditor.rings', {
        date: date(day, 'full'),
        time: time(minute),
      })}
    </Note>
  );
}

export function TimingFields({ event, timing, onChange }: TimingFieldsProps) {
  const { t, number, offset, rtl } = useLocale();
  const parsed = typedTimingSchema.safeParse(timing).data;

  function presetName(preset: ReminderTiming) {
    if (preset.offsetUnit !== 'days' || preset.offsetValue === 0) {
      return offset(preset, event.allDay);
    }
    return t(
      preset.offsetValue === 1
        ? 'reminderEditor.dayBefore'
        : 'reminderEditor.weekBefore',
    );
  }

  return (
    <>
      <Wrap role="radiogroup">
        {reminderPresets(event.allDay).map(preset => (
          <Chip
            key={presetName(preset)}
            role="radio"
            label={presetName(preset)}
            selected={
              preset.offsetValue === parsed?.offsetValue &&
              preset.offsetUnit === timing.offsetUnit
            }
            onPress={() =>
              onChange({ ...preset, offsetValue: number(preset.offsetValue) })
            }
          />
        ))}
      </Wrap>
      <View>
        <Group>
          <Row
            icon="timer"
            color={TILES.purple}
            title={t('reminderEditor.amount')}
            trailing={
              <Input
                label={t('reminderEditor.amount')}
                placeholder=""
                value={timing.offsetValue}
                onChangeText={offsetValue =>
                  onChange({ ...timing, offsetValue })
                }
                inputMode="numeric"
                selectTextOnFocus
                style={rtl ? styles.amountRtl : styles.amount}
                testID="reminder-amount"
              />
            }
          />
          <UnitRow
            unit={timing.offsetUnit}
            onChange={offsetUnit => onChange({ ...timing, offsetUnit })}
          />
          {event.allDay && timing.offsetUnit === 'days' && (
            <TimeRow
              time={timing.timeOfDay ?? '00:00'}
              onChange={timeOfDay => onChange({ ...timing, timeOfDay })}
              testID="reminder-time"
            />
          )}
        </Group>
        {parsed ? (
          <WhenItRings event={event} timing={parsed} />
        ) : (
          <Note error>
            {t('common.wholeNumber', { min: 0, max: LIMITS.reminderOffset })}
          </Note>
        )}
      </View>
    </>
  );
}
