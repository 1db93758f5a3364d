/** Why one file gave no backup. `unreadable`: it could not be opened, or is not downloaded yet. */
export type FileProblem = 'unreadable' | 'damaged' | 'foreign' | 'newerFormat' | 'tooLarge';

export type RestoreProblem =
  FileProblem | 'cancelled' | 'noPlace' | 'unreachable' | 'noBackup' | 'notListedYet' | 'notSaved';
