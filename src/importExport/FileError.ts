import { MIN_ROUTE_LENGTH_M } from '../engine/race/routeGeometry';
import { t } from '../i18n';
import type { importExport } from '../i18n/en/importExport';
import {
  BYTES_PER_GB,
  BYTES_PER_MB,
  MAX_ARCHIVE_BYTES,
  MAX_BACKUP_BYTES,
  MAX_ENTRY_COUNT,
  MAX_FIT_BYTES,
  MAX_IMPORT_BYTES,
  MAX_POINT_COUNT,
  MAX_TRACK_COUNT,
  MAX_XML_DEPTH,
  MAX_ZIP_DEPTH,
  MIN_RUN_DISTANCE_M,
} from './limits';

/** Why a file, or an activity in it, is not imported or restored. */
export type FileErrorCode = keyof typeof importExport.errors;

export class FileError extends Error {
  constructor(
    readonly code: FileErrorCode,
    cause?: unknown,
  ) {
    super(`The file was rejected with code "${code}"`, { cause });
  }
}

/** Runs operation, and turns any failure other than a FileError into one with this code. */
export async function withErrorCode<Result>(
  code: FileErrorCode,
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw error instanceof FileError ? error : new FileError(code, error);
  }
}

export function getErrorCode(error: unknown): FileErrorCode {
  return error instanceof FileError ? error.code : 'damaged';
}

/** False for a defect of the file, which its message explains in full and which needs no log. */
export function isSystemFailure(error: unknown): boolean {
  return !(error instanceof FileError) || ['unreadable', 'storageFull'].includes(error.code);
}

export function describeErrorCode(code: FileErrorCode): string {
  return t(`importExport.errors.${code}`, {
    maxImportMb: MAX_IMPORT_BYTES / BYTES_PER_MB,
    maxFitMb: MAX_FIT_BYTES / BYTES_PER_MB,
    maxBackupMb: MAX_BACKUP_BYTES / BYTES_PER_MB,
    maxPointCount: MAX_POINT_COUNT,
    maxTrackCount: MAX_TRACK_COUNT,
    maxXmlDepth: MAX_XML_DEPTH,
    maxArchiveGb: MAX_ARCHIVE_BYTES / BYTES_PER_GB,
    maxEntryCount: MAX_ENTRY_COUNT,
    maxZipDepth: MAX_ZIP_DEPTH,
    minRunM: MIN_RUN_DISTANCE_M,
    minRouteM: MIN_ROUTE_LENGTH_M,
  });
}
