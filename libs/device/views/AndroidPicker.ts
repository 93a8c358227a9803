import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../../common/services/views';
import { pickedText, pickerProps } from './pickerValue';

/**
 * Shows the system's dialog once for each mounting. The library's own component
 * opens it again, at its first value, whenever a handler's identity changes.
 */
export function AndroidPicker(props: DateTimePickerProps) {
  const { mode, value, uses24Hour, onChange, onClose } = props;

  const finish = useEffectEvent((picked?: Date) => {
    if (picked) {
      onChange(pickedText(mode, picked));
    }
    onClose();
  });
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...pickerProps(mode, value),
      is24Hour: uses24Hour,
      onValueChange: (_, picked) => finish(picked),
      onDismiss: () => finish(),
      onError: () => finish(),
    }),
  );

  useEffect(() => {
    open();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
