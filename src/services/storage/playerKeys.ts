import { createRecordId } from '@/utils/createRecordId';

const VALUE_PREFIX = 'player/';
const BACKUP_PREFIX = 'player-backup/';

/** Exists while player data is being deleted, so that the next launch finishes the deletion. */
export const DELETION_MARKER_KEY = 'player-deletion';

export function getValueKey(storeName: string): string {
  return VALUE_PREFIX + storeName;
}

export function getRecordKey(storeName: string, recordId: string): string {
  return `${getValueKey(storeName)}/${recordId}`;
}

export function createBackupKey(key: string): string {
  return `${key.replace(VALUE_PREFIX, BACKUP_PREFIX)}/${createRecordId()}`;
}

export function isRecordKey(key: string, storeName: string): boolean {
  return key.startsWith(getRecordKey(storeName, ''));
}

export function isPlayerKey(key: string): boolean {
  return key.startsWith(VALUE_PREFIX) || key.startsWith(BACKUP_PREFIX);
}
