import { PickerRow } from '../../../libs/components/PickerRow/PickerRow';
import { parseTime } from '../../../libs/core/calendar/wallText';
import { useLocale } from '../../../libs/providers/locale';
import { TILES } from '../../../libs/styles/theme';

interface TimeRowProps {
  /** `HH:mm` */
  time: string;
  onChange(time: string): void;
  testID: string;
}

export function TimeRow({ time, onChange, testID }: TimeRowProps) {
  const locale = useLocale();
  return (
    <PickerRow
      icon="time"
      color={TILES.indigo}
      title={locale.t('editor.time')}
      value={locale.time(parseTime(time))}
      picker={{ mode: 'time', value: time, onChange }}
      testID={testID}
    />
  );
}
