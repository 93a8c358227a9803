import { LIMITS } from '../../common/limits';
import { BackupError, type BackupLimit } from './problem';

/** Export and import share these, so whatever the app exports, it imports. */
export function checkLimit(limit: BackupLimit, amount: number) {
  if (amount > LIMITS[limit]) {
    throw new BackupError({ kind: 'overLimit', limit });
  }
}
