import type { CSSProperties } from 'react';
import { LIMITS } from '../../libs/common/limits';
import type { DateTimePickerProps } from '../../libs/common/services/views';

const RANGE = {
  min: `${LIMITS.firstYear}-01-01`,
  max: `${LIMITS.lastYear}-12-31`,
};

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
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
    />
  );
}
