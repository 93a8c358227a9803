import { useController } from 'react-hook-form';
import type { EventForm } from '../../../libs/core/events/form';

/** One field of the editor's form: its value, its setter and its error. */
export function useField<Name extends keyof EventForm>(name: Name) {
  const { field, fieldState } = useController<EventForm, Name>({ name });
  const set: (value: EventForm[Name]) => void = field.onChange;
  return [field.value, set, fieldState.error] as const;
}
