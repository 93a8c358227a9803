import type { MigrationManifest } from 'redux-persist';

/** Goes up with any change that an older release could not write back whole. */
export const STATE_VERSION = 1;

/**
 * Step N turns version N - 1 into version N. It is given data that has not
 * been validated yet. A new field that has a default needs no step.
 */
export const MIGRATIONS: MigrationManifest = {};
