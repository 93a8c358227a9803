import { HIJRI_SHIFTS } from '../../../libs/common/models/settings';
import { ChoiceRow } from '../../../libs/components/ChoiceRow/ChoiceRow';
import { dayToDate } from '../../../libs/core/calendar/months';
import { todayOf } from '../../../libs/core/calendar/zone';
import { useAt } from '../../../libs/providers/clock';
import { useLocale } from '../../../libs/providers/locale';
import { useSetting } from '../../../libs/redux/hooks';
import { SUBJECTS } from '../../../libs/styles/subjects';

/** Each correction is offered as the date that it makes today. */
export function HijriShiftRow() {
  const { t, hijriDate } = useLocale();
  const today = todayOf(useAt());
  const [shift, setShift] = useSetting('hijriShift');
  const meaning = (days: number) =>
    days === 0
      ? t('settings.ummAlQura')
      : t(days < 0 ? 'settings.monthsEarlier' : 'settings.monthsLater', {
          count: Math.abs(days),
        });
  return (
    <ChoiceRow
      {...SUBJECTS.hijri}
      title={t('settings.hijriShift')}
      hint={t('settings.hijriShiftHint')}
      options={HIJRI_SHIFTS.map(key => ({
        key,
        title: hijriDate(dayToDate('hijri', today, key)),
        subtitle: meaning(key),
      }))}
      selected={shift}
      onChange={setShift}
      testID="settings-hijri-shift"
    />
  );
}
