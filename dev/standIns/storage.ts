import type { KeyValueStore } from '../../libs/common/services/storage';

/** Where the stand-in keeps its values. */
export type StorageBackend = Pick<
  KeyValueStore,
  'keys' | 'getMany' | 'setMany' | 'remove'
>;

/** Android writes a larger value, and then cannot read it. */
const READ_LIMIT_BYTES = 2 * 1024 ** 2;

const isTooLarge = (value: string | null) =>
  value !== null &&
  value.length * 3 > READ_LIMIT_BYTES &&
  new TextEncoder().encode(value).length > READ_LIMIT_BYTES;

const memoryBackend = (values = new Map<string, string>()): StorageBackend => ({
  keys: async () => [...values.keys()],
  getMany: async keys => keys.map(key => values.get(key) ?? null),
  setMany: async entries =>
    entries.forEach(([key, value]) => values.set(key, value)),
  remove: async keys => keys.forEach(key => values.delete(key)),
});

/** Holds back whatever awaits `passed`, from `close` until its result is called. */
function createGate() {
  let passed = Promise.resolve();
  return {
    passed: () => passed,
    close() {
      let open = () => {};
      passed = new Promise(resolve => {
        open = resolve;
      });
      return open;
    },
  };
}

export function createStorageStandIn(backend = memoryBackend()) {
  const reads = createGate();
  const writes = createGate();
  let readsFail = false;
  let writesLeft = Infinity;

  async function beforeRead() {
    await reads.passed();
    if (readsFail) {
      throw new Error('Disk I/O error');
    }
  }

  async function getMany(keys: string[]) {
    await beforeRead();
    const values = await backend.getMany(keys);
    if (values.some(isTooLarge)) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return values;
  }

  async function change<Item>(
    items: Item[],
    apply: (items: Item[]) => Promise<void>,
  ) {
    await writes.passed();
    const allowed = items.slice(0, writesLeft);
    writesLeft -= allowed.length;
    await apply(allowed);
    if (allowed.length < items.length) {
      throw new Error('Database or disk is full');
    }
  }

  const storage: KeyValueStore = {
    keys: () => beforeRead().then(backend.keys),
    get: async key => (await getMany([key]))[0],
    getMany,
    set: (key, value) => change([[key, value]], backend.setMany),
    setMany: entries => change(entries, backend.setMany),
    remove: keys => change(keys, backend.remove),
  };

  return {
    ...storage,
    /** Every stored value, whatever faults are on. */
    async dump() {
      const keys = await backend.keys();
      const values = await backend.getMany(keys);
      return Object.fromEntries(keys.map((key, at) => [key, values[at]]));
    },
    failReads() {
      readsFail = true;
    },
    /** Lets `after` more values be written or removed, and refuses the rest. */
    failWrites(after = 0) {
      writesLeft = after;
    },
    /** Ends `failReads` and `failWrites`. */
    mend() {
      readsFail = false;
      writesLeft = Infinity;
    },
    /** Reads wait until the result is called. */
    holdReads: reads.close,
    /** Writes wait until the result is called. */
    holdWrites: writes.close,
  };
}
