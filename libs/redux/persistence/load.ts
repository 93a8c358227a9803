import { createMigrate } from 'redux-persist';
import type { SetAside } from '../../common/models/setAside';
import type { KeyValueStore } from '../../common/services/storage';
import type { Snapshot } from './layout';
import { LoadError } from './LoadError';
import { MIGRATIONS, STATE_VERSION } from './migrations';
import { type Disk, readStored } from './read';
import { STORED_NAMES, STORED_SLICES, type StoredState } from './storedSlices';

export interface Loaded {
  /** A slice that is left out keeps its initial state. */
  state: Partial<StoredState>;
  disk: Disk;
}

export interface LoadOptions {
  /** Sets damaged chunks aside, where they would otherwise fail the load. */
  skipDamaged?: boolean;
}

type Rejected = Omit<SetAside, 'dismissed'>;

function validate(snapshot: Snapshot, damage: Rejected[]) {
  const rejected = [...damage];
  const state: Partial<StoredState> = {};
  for (const name of STORED_NAMES.filter(key => snapshot[key] !== undefined)) {
    const slice = STORED_SLICES[name](snapshot[name], (path, value = null) =>
      rejected.push({ source: [name, ...path].join('.'), value }),
    );
    Object.assign(state, slice && { [name]: slice });
  }
  state.setAside = (state.setAside ?? []).concat(
    rejected.map(record => ({ ...record, dismissed: false })),
  );
  return state;
}

/** Reads, migrates and validates the stored state. It writes nothing. */
export async function loadState(
  storage: KeyValueStore,
  { skipDamaged }: LoadOptions = {},
): Promise<Loaded> {
  const { version, snapshot, damage, disk } = await readStored(
    storage,
    STATE_VERSION,
  );
  if (damage.length > 0 && !skipDamaged) {
    throw new LoadError('damaged');
  }
  const migrated = await createMigrate(MIGRATIONS)(
    { ...snapshot, _persist: { version, rehydrated: false } },
    STATE_VERSION,
  );
  return {
    state: validate({ ...migrated }, damage),
    // A step may change an item in place, which its identity would not show.
    disk: version === STATE_VERSION ? disk : { ...disk, layout: {} },
  };
}
