export const FILE_LIMITS = {
  csvBytes: 50 * 1024 * 1024,
  backupBytes: 250 * 1024 * 1024,
} as const;

export type FileFault =
  | 'tooLarge'
  | 'tooManySessions'
  | 'notText'
  | 'notLedger'
  | 'endlessRow'
  | 'notBackup'
  | 'newerVersion'
  | 'badRecord'
  | 'duplicateId'
  | 'brokenMove';

/** A whole file is turned away. `place` is the line or record at fault, such as `sessions[3].date`. */
export class FileRefusal extends Error {
  constructor(
    readonly fault: FileFault,
    readonly place?: string
  ) {
    super(place ? `${fault} at ${place}` : fault);
    this.name = 'FileRefusal';
  }
}
