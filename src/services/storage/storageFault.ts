/**
 * `writeFailed` can succeed on a retry. `writeBlocked` cannot: the write would replace a value that
 * could not be read.
 */
export type StorageFault =
  'invalidValue' | 'newerVersion' | 'readFailed' | 'writeFailed' | 'writeBlocked';

export type FaultReporter = (fault: StorageFault) => void;
