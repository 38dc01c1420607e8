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
  /**
   * Combines two rows with one id, the second of which was stored while the page of the first was
   * unreadable. Without it, the second wins.
   */
  mergeRows?: (first: Row, second: Row) => Row;
}

function setRow<Row extends { id: string }>(page: Page<Row> | undefined, row: Row): Row[] {
  return [...(page ?? []).filter(({ id }) => id !== row.id), row];
}

/**
 * Rows that are held in memory and stored in pages at `<name>/<pageIndex>`, so that a change is
 * one write of bounded size. An unreadable page is left as it is, and new rows go to a later one.
 */
export class RecordTable<Row extends { id: string }> {
  /** The reason that each unreadable page failed to load. */
  loadErrors: unknown[] = [];

  private pages: Page<Row>[] = [];
  private readonly entriesById = new Map<string, { row: Row; pageIndexes: number[] }>();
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
    this.mergeRepeatedRows();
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
        const pageIndexes = this.entriesById.get(row.id)?.pageIndexes ?? [
          this.findFreePageIndex(pages),
        ];
        const validRow = this.options.rowSchema.parse(row);
        for (const pageIndex of pageIndexes) pages[pageIndex] = setRow(pages[pageIndex], validRow);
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

  /** Gives each page the merged row, so that a write of any of them stores it. */
  private mergeRepeatedRows(): void {
    const { mergeRows = (_first: Row, second: Row): Row => second } = this.options;
    for (const [id, { pageIndexes }] of this.entriesById) {
      if (pageIndexes.length === 1) continue;
      const rows = pageIndexes.flatMap((pageIndex) => this.pages[pageIndex] ?? []);
      const mergedRow = rows.filter((row) => row.id === id).reduce(mergeRows);
      for (const pageIndex of pageIndexes)
        this.cachePage(pageIndex, setRow(this.pages[pageIndex], mergedRow));
    }
  }

  private cachePage(pageIndex: number, rows: readonly Row[]): void {
    const removedIds = new Set(this.pages[pageIndex]?.map(({ id }) => id));
    this.pages[pageIndex] = rows;
    for (const row of rows) {
      const pageIndexes = this.entriesById.get(row.id)?.pageIndexes ?? [];
      if (!pageIndexes.includes(pageIndex)) pageIndexes.push(pageIndex);
      this.entriesById.set(row.id, { row, pageIndexes });
      removedIds.delete(row.id);
    }
    for (const id of removedIds) this.entriesById.delete(id);
  }
}
