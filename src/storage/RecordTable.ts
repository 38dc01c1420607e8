import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { JsonStore } from './JsonStore';

export interface RecordTableOptions<Row> {
  name: string;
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

  /** Null marks an unreadable page. */
  private pages: (readonly Row[] | null)[] = [];
  private readonly entriesById = new Map<string, { row: Row; pageIndex: number }>();
  private readonly writeMutex = new Mutex();

  constructor(
    private readonly store: JsonStore,
    protected readonly options: RecordTableOptions<Row>,
  ) {}

  async load(allKeys: readonly string[]): Promise<void> {
    const pageSchema = z.array(this.options.rowSchema);
    const results = await Promise.allSettled(
      Array.from({ length: this.countPages(allKeys) }, (_, pageIndex) =>
        this.store.read(this.getPageKey(pageIndex), pageSchema),
      ),
    );
    this.pages = results.map(() => null);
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
    return this.writeMutex.runExclusive(() => {
      const pageIndex = this.entriesById.get(row.id)?.pageIndex ?? this.findFreePageIndex();
      const otherRows = (this.pages[pageIndex] ?? []).filter(({ id }) => id !== row.id);
      return this.writePage(pageIndex, [...otherRows, this.options.rowSchema.parse(row)]);
    });
  }

  /** Replaces every row with mapRow(row), which keeps its id, and empties unreadable pages. */
  replaceAll(mapRow: (row: Row) => Row): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      for (const [pageIndex, rows] of this.pages.entries()) {
        await this.writePage(pageIndex, (rows ?? []).map(mapRow));
      }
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

  private findFreePageIndex(): number {
    const lastPage = this.pages.at(-1);
    const hasFreeRow = lastPage && lastPage.length < this.options.rowsPerPage;
    return hasFreeRow ? this.pages.length - 1 : this.pages.length;
  }

  private async writePage(pageIndex: number, rows: readonly Row[]): Promise<void> {
    await this.store.write(this.getPageKey(pageIndex), rows);
    this.cachePage(pageIndex, rows);
  }

  private cachePage(pageIndex: number, rows: readonly Row[]): void {
    this.pages[pageIndex] = rows;
    for (const row of rows) this.entriesById.set(row.id, { row, pageIndex });
  }
}
