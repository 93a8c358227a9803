import NativePicker from '@react-native-community/datetimepicker';
import type { DateTimePickerProps } from '../../common/services/views';
import { pickedText, pickerProps } from './pickerValue';
import { styles } from './style';

export function IosPicker(props: DateTimePickerProps) {
  const { mode, value, onChange, label, locale, dark, accent } = props;
  const hours = props.uses24Hour ? 'h23' : 'h12';
  return (
    <NativePicker
      {...pickerProps(mode, value)}
      display={mode === 'date' ? 'inline' : 'spinner'}
      // Persian and Thai would otherwise bring their own calendars.
      locale={`${locale}@calendar=gregorian;hours=${hours}`}
      themeVariant={dark ? 'dark' : 'light'}
      accentColor={accent}
      accessibilityLabel={label}
      style={styles.picker}
      onValueChange={(_, picked) => onChange(pickedText(mode, picked))}
    />
  );
}
