import type { CSSProperties } from 'react';
import { LIMITS } from '../../libs/common/limits';
import type { DateTimePickerProps } from '../../libs/common/services/views';

const RANGE = {
  min: `${LIMITS.firstYear}-01-01`,
  max: `${LIMITS.lastYear}-12-31`,
};

/** A year still being typed starts with 0. One out of range is the editor's to refuse. */
const WHOLE = /^([1-9]\d{3}-|\d\d:)/;

export function DateTimePicker(props: DateTimePickerProps) {
  const { mode, value, onChange, label, locale, dark, accent } = props;
  const colors: CSSProperties = {
    colorScheme: dark ? 'dark' : 'light',
    outlineColor: accent,
  };
  return (
    <input
      className="date-time-picker"
      style={colors}
      type={mode}
      aria-label={label}
      lang={locale}
      data-testid={`${mode}-picker`}
      // Uncontrolled, since a half-typed date has no value to hand back.
      defaultValue={value}
      required
      {...(mode === 'date' && RANGE)}
      onChange={({ target }) =>
        WHOLE.test(target.value) && onChange(target.value)
      }
    />
  );
}
