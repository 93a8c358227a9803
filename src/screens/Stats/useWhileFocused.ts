import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** A tab stays mounted out of sight. There, this keeps the value that it last showed. */
export function useWhileFocused<Value extends object>(value: Value): Value {
  const focused = useIsFocused();
  const [shown, setShown] = useState(value);
  if (focused && shown !== value) {
    setShown(value);
  }
  return shown;
}
