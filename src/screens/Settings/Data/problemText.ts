import type { TFunction } from 'i18next';
import { LIMITS } from '../../../../libs/common/limits';
import type { BackupProblem } from '../../../../libs/core/backup/problem';

/** The unit that each limit's sentence names. */
const UNITS = {
  backupBytes: 1024 ** 3,
  backupJsonBytes: 1024 ** 2,
  backupEntries: 1,
};

export function problemText(problem: BackupProblem, t: TFunction): string {
  if (problem.kind === 'overLimit') {
    const { limit } = problem;
    return limit === 'events'
      ? t('common.tooManyEvents', { limit: LIMITS.events })
      : t(`backup.problems.${limit}`, { limit: LIMITS[limit] / UNITS[limit] });
  }
  return t(`backup.problems.${problem.kind}`, {
    first: LIMITS.firstYear,
    last: LIMITS.lastYear,
  });
}
