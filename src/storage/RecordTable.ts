import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { JsonStore } from './JsonStore';
import { type RecordKind, upgradeRecord } from './migrations';

/** Null marks an unreadable page. */
type Page<Row> = readonly Row[] | null;

export interface RecordTableOptions<Row> {
  name: string;
  /** Omitted for derived rows, which are computed again instead of being migrated. */
  recordKind?: RecordKind;
  rowSchema: z.ZodType<Row>;
  rowsPerPage: number;
}

/**
 * Rows that are held in memory and stored in pages at `<name>/<pageIndex>`, so that a change is
 * one write of bounded size. An unreadable page is left as it is, and new rows go to a later one.
 */
export class RecordTable<Row extends { id: string }> {
  /** The reason that each unreadable page failed to load. */
  loadErrors: unknown[] = [];

  private pages: Page<Row>[] = [];
  private readonly entriesById = new Map<string, { row: Row; pageIndex: number }>();
  private readonly writeMutex = new Mutex();

  constructor(
    private readonly store: JsonStore,
    protected readonly options: RecordTableOptions<Row>,
  ) {}

  async load(allKeys: readonly string[]): Promise<void> {
    const { recordKind, rowSchema } = this.options;
    const pageSchema = z.array(rowSchema);
    const upgradePage =
      recordKind &&
      ((rows: unknown, version: number) =>
        (rows as unknown[]).map((row) => upgradeRecord(recordKind, row, version)));
    const results = await Promise.allSettled(
      Array.from({ length: this.countPages(allKeys) }, (_, pageIndex) =>
        this.store.read(this.getPageKey(pageIndex), pageSchema, upgradePage),
      ),
    );
    this.pages = results.map(() => null);
    this.entriesById.clear();
    this.loadErrors = [];
    results.forEach((result, pageIndex) => {
      if (result.status === 'fulfilled') this.cachePage(pageIndex, result.value);
      else this.loadErrors.push(result.reason);
    });
  }

  get(id: string): Row | undefined {
    return this.entriesById.get(id)?.row;
  }

  getAll(): Row[] {
    return Array.from(this.entriesById.values(), (entry) => entry.row);
  }

  /** Inserts or replaces a row. Rejects an invalid one, which would make its page unreadable. */
  put(row: Row): Promise<void> {
    return this.putAll([row]);
  }

  /** Like put, with one write for each page that changes. The rows have distinct ids. */
  putAll(rows: readonly Row[]): Promise<void> {
    return this.writeMutex.runExclusive(() => {
      const pages = [...this.pages];
      for (const row of rows) {
        const pageIndex = this.entriesById.get(row.id)?.pageIndex ?? this.findFreePageIndex(pages);
        const otherRows = (pages[pageIndex] ?? []).filter(({ id }) => id !== row.id);
        pages[pageIndex] = [...otherRows, this.options.rowSchema.parse(row)];
      }
      return this.writeChangedPages(pages);
    });
  }

  remove(ids: readonly string[]): Promise<void> {
    const removedIds = new Set(ids);
    const isKept = (row: Row): boolean => !removedIds.has(row.id);
    return this.writeMutex.runExclusive(() =>
      this.writeChangedPages(
        this.pages.map((rows) => (!rows || rows.every(isKept) ? rows : rows.filter(isKept))),
      ),
    );
  }

  /** Replaces the rows of every page with mapRows(rows), and empties unreadable pages. */
  replacePages(mapRows: (rows: readonly Row[]) => Row[]): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      await this.writeChangedPages(this.pages.map((rows) => mapRows(rows ?? [])));
      this.loadErrors = [];
    });
  }

  private getPageKey(pageIndex: number): string {
    return `${this.options.name}/${pageIndex}`;
  }

  private countPages(allKeys: readonly string[]): number {
    const prefix = `${this.options.name}/`;
    const pageIndexes = allKeys
      .filter((key) => key.startsWith(prefix))
      .map((key) => Number(key.slice(prefix.length)));
    return Math.max(-1, ...pageIndexes) + 1;
  }

  private findFreePageIndex(pages: readonly Page<Row>[]): number {
    const lastPage = pages.at(-1);
    const hasFreeRow = lastPage && lastPage.length < this.options.rowsPerPage;
    return hasFreeRow ? pages.length - 1 : pages.length;
  }

  private async writeChangedPages(pages: readonly Page<Row>[]): Promise<void> {
    for (const [pageIndex, rows] of pages.entries()) {
      if (!rows || rows === this.pages[pageIndex]) continue;
      await this.store.write(this.getPageKey(pageIndex), rows);
      this.cachePage(pageIndex, rows);
    }
  }

  private cachePage(pageIndex: number, rows: readonly Row[]): void {
    for (const { id } of this.pages[pageIndex] ?? []) this.entriesById.delete(id);
    this.pages[pageIndex] = rows;
    for (const row of rows) this.entriesById.set(row.id, { row, pageIndex });
  }
}
