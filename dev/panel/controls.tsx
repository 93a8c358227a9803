import { type ReactNode, useSyncExternalStore } from 'react';
import type { Observed } from '../standIns/observable';

export const useObserved = <Value,>({ subscribe, get }: Observed<Value>) =>
  useSyncExternalStore(subscribe, get);

export function Section(props: { title: string; children: ReactNode }) {
  return (
    <section aria-label={props.title}>
      <h2>{props.title}</h2>
      {props.children}
    </section>
  );
}

interface ToggleProps {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

export function Toggle({ label, checked, onChange }: ToggleProps) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={checked}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

interface ChoiceProps<Option> {
  label: string;
  options: readonly Option[];
  value: Option;
  onChange(value: Option): void;
}

export function Choice<Option extends string>(props: ChoiceProps<Option>) {
  const { label, options, value, onChange } = props;
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={event => onChange(options[event.target.selectedIndex])}
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
