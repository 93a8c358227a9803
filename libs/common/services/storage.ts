/**
 * One value is written whole or not at all. A call that takes several may stop
 * part of the way.
 */
export interface KeyValueStore {
  keys(): Promise<string[]>;
  get(key: string): Promise<string | null>;
  /** The values, in the order of their keys. */
  getMany(keys: string[]): Promise<(string | null)[]>;
  set(key: string, value: string): Promise<void>;
  setMany(entries: [key: string, value: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}
