import type { ActivitySource } from './ActivitySource';
import { OVERRIDABLE_CODES, type Rejection, type RunPreview } from './ImportItem';

export type ImportOutcome =
  | { status: 'imported'; id: string; isPartial: boolean }
  /** id is the run or route that was already there. */
  | { status: 'duplicate'; id: string }
  /** The file has more of the run than the stored runs, which it can replace. */
  | { status: 'fuller'; storedIds: string[]; preview: RunPreview }
  | ({ status: 'skipped' } & Rejection);

/** The outcome of one activity or course, or of a file that could not be read. */
export type ImportResult = ImportOutcome & {
  /** Its index among the results of its import. */
  index: number;
  source: ActivitySource;
  /** Its index among the items of its source. */
  itemIndex: number;
};

/** Whether result offers REPLACE or IMPORT ANYWAY, each of which reads its source again. */
export function canOverride(result: ImportResult): boolean {
  if (result.status === 'fuller') return true;
  return result.status === 'skipped' && OVERRIDABLE_CODES.includes(result.errorCode);
}
