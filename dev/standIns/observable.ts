import type { Unsubscribe } from '../../libs/common/services/system';

/** What the side panel needs to show a value and follow it. */
export interface Observed<Value> {
  get(): Value;
  subscribe(listener: () => void): Unsubscribe;
}

export interface Observable<Value> extends Observed<Value> {
  set(value: Value): void;
}

/** Where a value outlives a reload: `localStorage` in the browser, none in Jest. */
export interface Memory {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
}

export function createEmitter<Event = void>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit(event: Event) {
      [...listeners].forEach(listener => listener(event));
    },
    subscribe(listener: (event: Event) => void): Unsubscribe {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

export function createObservable<Value>(initial: Value): Observable<Value> {
  const changes = createEmitter();
  let current = initial;
  return {
    get: () => current,
    set(value) {
      current = value;
      changes.emit();
    },
    subscribe: changes.subscribe,
  };
}

/** An observable of JSON data that starts from what `memory` last held. */
export function createRemembered<Value>(
  memory: Memory | undefined,
  key: string,
  initial: Value,
): Observable<Value> {
  const stored = memory?.getItem(key);
  const value = createObservable<Value>(stored ? JSON.parse(stored) : initial);
  value.subscribe(() => memory?.setItem(key, JSON.stringify(value.get())));
  return value;
}
