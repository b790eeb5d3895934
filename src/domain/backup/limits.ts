import { formatInteger } from '../text';
import { BackupError } from './backupError';

const BYTES_PER_MEGABYTE = 1024 * 1024;

const MAX_ATTACK_COUNT = 100_000;
export const MAX_DIARY_BYTE_COUNT = 100 * BYTES_PER_MEGABYTE;
export const MAX_PHOTO_BYTE_COUNT = 20 * BYTES_PER_MEGABYTE;

// Backup and restore run the same checks, so the app never writes a backup that it would reject.

export function checkAttackCount(attackCount: number): void {
  if (attackCount <= MAX_ATTACK_COUNT) return;
  throw new BackupError(
    `This diary has ${formatInteger(attackCount)} attacks, and a backup can hold up to ${formatInteger(MAX_ATTACK_COUNT)}.`,
  );
}

export function checkByteCount(fileName: string, byteCount: number, maxByteCount: number): void {
  if (byteCount <= maxByteCount) return;
  throw new BackupError(
    `${fileName} is too large. The limit is ${maxByteCount / BYTES_PER_MEGABYTE} MB.`,
  );
}
