export interface Identified {
  id: string;
}

export interface PageObserver<Row> {
  /** The page as the server has it now, in order. */
  onPage(rows: Row[], isLastPage: boolean): void;
  /** The connection dropped. The listener stays, and answers again when it is back. */
  onDisconnect(): void;
  /** The listener has ended. */
  onFailure(reason: 'denied' | 'failed'): void;
}

/** Where a live list gets its rows. `lib/api/sources.ts` makes these from Firestore queries. */
export interface Source<Row extends Identified> {
  /** Equal for sources with the same query. */
  key: string;
  /** Sources of one name share a cache, such as the feed before and after a toggle in My region. */
  cacheName: string;
  collection: string;
  pageSize: number;
  compare(one: Row, other: Row): number;
  /** Whether a cached row still belongs in the list. */
  keeps(row: Row): boolean;
  /**
   * Watches the page that follows `after`, until the result is called. Given that page as it was
   * `cached`, it may read less.
   */
  listen(after: Row | undefined, observer: PageObserver<Row>, cached?: Row[]): () => void;
}
