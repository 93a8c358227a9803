import { LIMITS } from '../../common/limits';
import type { DateTimePickerProps } from '../../common/services/views';

type Mode = DateTimePickerProps['mode'];

/**
 * The pickers speak in instants, and the app in wall time. Showing them in UTC
 * makes the two the same, whatever the phone's zone and its clock changes.
 * Neither value is ever the instant 0, which iOS takes for no value.
 */
export const pickerProps = (mode: Mode, value: string) =>
  mode === 'date'
    ? {
        mode,
        timeZoneName: 'UTC',
        value: new Date(`${value}T12:00Z`),
        minimumDate: new Date(`${LIMITS.firstYear}-01-01T00:00Z`),
        maximumDate: new Date(`${LIMITS.lastYear}-12-31T23:59Z`),
      }
    : { mode, timeZoneName: 'UTC', value: new Date(`2000-01-01T${value}Z`) };

export function pickedText(mode: Mode, picked: Date) {
  const [date, time] = picked.toISOString().split('T');
  return mode === 'date' ? date : time.slice(0, 'HH:mm'.length);
}
