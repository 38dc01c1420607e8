import { z } from 'zod';
import type { KeyValueStore } from '../services/keyValueStore/KeyValueStore';
import type { Profile } from '../types/profile';
import type { RouteRecord } from '../types/route';
import type { FoundRoute, HiddenSuggestion, RunAnalysis } from '../types/runAnalysis';
import { DraftRepository, listDraftRunIds, type RecoveredDraft } from './DraftRepository';
import { foundRouteSchema, hiddenSuggestionSchema, runAnalysisSchema } from './ghostSchemas';
import { JsonStore } from './JsonStore';
import { mergeProfiles } from './mergeProfiles';
import { RecordTable } from './RecordTable';
import { RunRepository } from './RunRepository';
import { SampleRepository } from './SampleRepository';
import { profileSchema, routeRecordSchema } from './schemas';
import { TombstoneTable } from './TombstoneTable';

export interface StoredRoute extends RouteRecord {
  /** See library/provisionalRoutes.ts. */
  isProvisional?: boolean;
}

interface LoadResult {
  /** Runs that were interrupted before they were saved or discarded. */
  drafts: RecoveredDraft[];
  /** One error per unreadable value. Such a value stays in storage. */
  readErrors: unknown[];
}

/** Every repository, and the operations that span more than one. */
export class Database {
  readonly store: JsonStore;
  readonly runs: RunRepository;
  readonly routes: TombstoneTable<StoredRoute>;
  readonly profiles: RecordTable<{ id: string; profile: Profile }>;
  readonly hiddenSuggestions: RecordTable<HiddenSuggestion>;
  readonly runAnalyses: RecordTable<RunAnalysis>;
  readonly foundRoutes: RecordTable<FoundRoute>;
  readonly drafts: DraftRepository;
  private readonly samples: SampleRepository;

  constructor(keyValueStore: KeyValueStore) {
    this.store = new JsonStore(keyValueStore);
    this.samples = new SampleRepository(this.store);
    this.runs = new RunRepository(this.store, this.samples);
    this.drafts = new DraftRepository(this.store, this.samples);
    // The longest route is about 1 MB, half of what Android can read from one value.
    this.routes = new TombstoneTable(this.store, {
      name: 'routes',
      recordKind: 'route',
      rowSchema: routeRecordSchema.extend({ isProvisional: z.boolean().optional() }),
      rowsPerPage: 1,
    });
    this.profiles = new RecordTable(this.store, {
      name: 'profile',
      recordKind: 'profile',
      rowSchema: z.object({ id: z.string(), profile: profileSchema }),
      rowsPerPage: 1,
      // The second row started from the defaults, so only its dated changes count.
      mergeRows: (first, second) => ({
        ...first,
        profile: mergeProfiles(second.profile, first.profile),
      }),
    });
    this.hiddenSuggestions = new RecordTable(this.store, {
      name: 'hiddenSuggestions',
      recordKind: 'hiddenSuggestion',
      rowSchema: hiddenSuggestionSchema,
      rowsPerPage: 20,
    });
    this.runAnalyses = new RecordTable(this.store, {
      name: 'runAnalyses',
      rowSchema: runAnalysisSchema,
      rowsPerPage: 50,
    });
    this.foundRoutes = new RecordTable(this.store, {
      name: 'foundRoutes',
      rowSchema: foundRouteSchema,
      rowsPerPage: 1,
    });
  }

  /** Reads everything except the samples of saved runs, and writes nothing. */
  async load(): Promise<LoadResult> {
    const allKeys = await this.store.getAllKeys();
    // An unreadable row of these is computed again.
    const derivedTables = [this.runAnalyses, this.foundRoutes];
    await Promise.all(
      [...this.getPrimaryTables(), ...derivedTables].map((table) => table.load(allKeys)),
    );

    const drafts: RecoveredDraft[] = [];
    const readErrors = this.getPageErrors();
    for (const runId of listDraftRunIds(allKeys)) {
      try {
        if (!this.isDraftObsolete(runId)) drafts.push(await this.drafts.readDraft(runId));
      } catch (error) {
        readErrors.push(error);
      }
    }
    return { drafts, readErrors };
  }

  /** Returns one error per unreadable page of the runner's data. */
  getPageErrors(): unknown[] {
    return this.getPrimaryTables().flatMap((table) => table.loadErrors);
  }

  /**
   * Removes the Drafts of saved runs, and the samples that no run or Draft refers to. It must not
   * overlap with putRun, which writes samples before the summary that refers to them.
   */
  async removeUnusedValues(): Promise<void> {
    const allKeys = await this.store.getAllKeys();
    const draftRunIds = listDraftRunIds(allKeys);
    await this.drafts.removeDrafts(draftRunIds.filter((runId) => this.isDraftObsolete(runId)));

    const hasUnreadableSummaries = this.runs.loadErrors.length > 0;
    await this.samples.removeRecordings(allKeys, ({ id, sampleSource, sampleRevision }) => {
      const run = this.runs.findRecord(id);
      if (run?.sampleSource === sampleSource && run.sampleRevision === sampleRevision) return false;
      if (draftRunIds.includes(id) && !this.isDraftObsolete(id)) return false;
      // An unknown id can belong to a summary on an unreadable page.
      return this.runs.get(id) !== undefined || !hasUnreadableSummaries;
    });
  }

  /** Deletes every run, route and Draft, unreadable ones included, and leaves their tombstones. */
  async deleteAllRecords(nowMs: number): Promise<void> {
    await this.drafts.removeDrafts(listDraftRunIds(await this.store.getAllKeys()));
    await this.runs.deleteAllRecords(nowMs);
    await this.routes.deleteAllRecords(nowMs);
    for (const table of [this.hiddenSuggestions, this.runAnalyses, this.foundRoutes]) {
      await table.replacePages(() => []);
    }
    await this.removeUnusedValues();
  }

  private getPrimaryTables(): Pick<RecordTable<never>, 'load' | 'loadErrors'>[] {
    return [this.runs, this.routes, this.profiles, this.hiddenSuggestions];
  }

  /** A Draft outlives its run's save or deletion when the app stops between the two writes. */
  private isDraftObsolete(runId: string): boolean {
    const row = this.runs.get(runId);
    return row !== undefined && ('deleted' in row || row.sampleSource === 'phone');
  }
}
