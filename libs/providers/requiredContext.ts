import { createContext, useContext } from 'react';

/** A context with no default, and a hook that fails outside its provider. */
export function requiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);
  function useValue() {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`${name} is used outside its provider.`);
    }
    return value;
  }
  return [Context, useValue] as const;
}
