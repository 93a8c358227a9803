export type BackupLimit =
  'events' | 'backupBytes' | 'backupEntries' | 'backupJsonBytes';

/** Why a backup was not written or not imported. */
export type BackupProblem =
  | {
      kind:
        | 'damaged'
        | 'notJson'
        | 'notBackup'
        | 'severalBackups'
        | 'newer'
        | 'diskFull'
        | 'failed';
    }
  | { kind: 'overLimit'; limit: BackupLimit }
  | {
      kind: 'invalidRecord' | 'noSuchDate' | 'outOfRange';
      /** The place in events.json and its value: `events[3].title = ""`. */
      where: string;
    };

export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem) {
    super(Object.values(problem).join(': '));
    this.problem = problem;
  }
}
