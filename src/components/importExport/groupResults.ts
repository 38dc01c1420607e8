import { t } from '../../i18n';
import { describeErrorCode } from '../../importExport/FileError';
import type { ImportResult } from '../../importExport/ImportResult';

/** What needs attention comes first, so that hundreds of imported runs cannot hide it. */
const GROUP_ORDER = ['fuller', 'skipped', 'partial', 'imported', 'duplicate'] as const;

export interface ResultGroup {
  /** Unique among the groups. */
  title: string;
  kind: (typeof GROUP_ORDER)[number];
  results: ImportResult[];
}

function createGroup(result: ImportResult, kind: ResultGroup['kind']): ResultGroup {
  const title =
    result.status === 'skipped'
      ? describeErrorCode(result.errorCode)
      : t(`importExport.import.groups.${kind}`);
  return { title, kind, results: [] };
}

/** Groups results by outcome, and the skipped ones by cause. */
export function groupResults(results: readonly ImportResult[]): ResultGroup[] {
  const groups = new Map<string, ResultGroup>();
  for (const result of results) {
    const kind = result.status === 'imported' && result.isPartial ? 'partial' : result.status;
    const key = result.status === 'skipped' ? result.errorCode : kind;
    const group = groups.get(key) ?? createGroup(result, kind);
    group.results.push(result);
    groups.set(key, group);
  }
  return GROUP_ORDER.flatMap((kind) => [...groups.values()].filter((group) => group.kind === kind));
}
