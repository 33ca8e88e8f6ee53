import { createStore, type StoreApi } from 'zustand';

import { backOff, SECOND } from '@/domain/durations';

import { readCache, writeCache } from './cache';
import { continuesAfter, isWithin, withPage, type Stretch } from './pages';
import type { Identified, PageObserver, Source } from './source';

export type ListStatus = 'loading' | 'live' | 'reconnecting' | 'denied';

export interface ListState<Row> {
  rows: Row[];
  status: ListStatus;
  /** Whether the rows come from the server or the cache, so that none means empty. */
  known: boolean;
  hasMore: boolean;
}

export const UNKNOWN: ListState<never> = {
  rows: [],
  status: 'loading',
  known: false,
  hasMore: false,
};

/** How long the first answer may take before the list admits to having no connection. */
const PATIENCE = 12 * SECOND;
const MAX_WATCHES = 4;

interface Watch<Row> extends Stretch<Row> {
  answered: boolean;
  stop: () => void;
}

/**
 * A list that paints from the cache, then follows the server. Each page is one listener. The first
 * page is always watched and the others while they are on screen, so a row costs one read, and a
 * long scroll no more listeners than a short one.
 */
export class LiveList<Row extends Identified> {
  readonly store: StoreApi<ListState<Row>>;
  private watches: Watch<Row>[] = [];
  private visibleIds = new Set<string>();
  private wantsMore = false;
  /** Only the first listener builds on the cache. A refresh or a retry reads the whole page. */
  private hasListened = false;
  private failures = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly source: Source<Row>,
    private readonly onRowsGone: (ids: string[]) => void,
  ) {
    const cached = readCache(source);
    this.store = createStore(() => (cached ? { ...UNKNOWN, rows: cached, known: true } : UNKNOWN));
  }

  get isRunning(): boolean {
    return this.watches.length > 0;
  }

  restart = (): void => {
    this.store.setState({ status: 'loading' });
    this.listenAgain();
  };

  /** Resolves once the list waits for no first answer. */
  async settled(): Promise<void> {
    if (!this.isRunning || this.store.getState().status !== 'loading') return;
    await new Promise<void>((resolve) => {
      const settle = (): void => {
        clearTimeout(deadline);
        unsubscribe();
        resolve();
      };
      const deadline = setTimeout(settle, PATIENCE);
      const unsubscribe = this.store.subscribe(settle);
    });
  }

  stop(): void {
    clearTimeout(this.timer);
    this.watches.splice(0).forEach((watch) => watch.stop());
  }

  /** Shows the first rows, got another way, unless the listener has answered already. */
  preview = (rows: Row[]): void => {
    const state = this.store.getState();
    if (this.isRunning && !state.known) this.publish({ ...state, rows, known: true });
  };

  loadMore = (): void => {
    this.wantsMore = true;
    this.watchWhatIsWanted();
  };

  setVisibleIds = (ids: string[]): void => {
    this.visibleIds = new Set(ids);
    this.watchWhatIsWanted();
  };

  private listenAgain(): void {
    this.stop();
    this.timer = setTimeout(() => this.store.setState({ status: 'reconnecting' }), PATIENCE);
    this.watchPageAfter(undefined);
  }

  private watchWhatIsWanted(): void {
    if (!this.isRunning || this.watches.some((watch) => !watch.answered)) return;
    const { rows } = this.store.getState();
    const isWatched = (row: Row): boolean => this.watches.some((one) => this.covers(one, row));
    const wanted = rows.filter(
      (row) => this.visibleIds.has(row.id) || (this.wantsMore && row === rows.at(-1)),
    );
    const stale = wanted.find((row) => !isWatched(row));
    if (stale) {
      // On the way up, the page ends at the stale row; starting there would cost a page a row.
      const above = rows.slice(0, rows.indexOf(stale)).slice(-this.source.pageSize);
      this.watchPageAfter(above.findLast(isWatched) ?? above[0]);
    } else {
      this.wantsMore = false;
      const edge = wanted.find((row) => this.isEdge(row));
      if (edge) this.watchPageAfter(edge);
    }
  }

  /** Whether no listener knows what follows the row. */
  private isEdge(row: Row): boolean {
    const { compare } = this.source;
    return !this.watches.some((watch) => watch.answered && continuesAfter(row, watch, compare));
  }

  private watchPageAfter(after: Row | undefined): void {
    if (this.watches.length >= MAX_WATCHES) this.stopOldestOffScreen();
    const { rows, known } = this.store.getState();
    const cached = known && !this.hasListened ? rows : undefined;
    this.hasListened = true;
    const observer: PageObserver<Row> = {
      onPage: (page, isLastPage) => this.receive(watch, page, isLastPage),
      onDisconnect: () => this.store.setState({ status: 'reconnecting' }),
      onFailure: (reason) => (reason === 'denied' ? this.deny() : this.retryLater()),
    };
    const watch: Watch<Row> = {
      after,
      last: undefined,
      answered: false,
      stop: this.source.listen(after, observer, cached),
    };
    this.watches.push(watch);
  }

  private stopOldestOffScreen(): void {
    const visible = this.store.getState().rows.filter(({ id }) => this.visibleIds.has(id));
    const oldest = this.watches.find(
      (watch) => watch.after && !visible.some((row) => this.covers(watch, row)),
    );
    oldest?.stop();
    this.watches = this.watches.filter((watch) => watch !== oldest);
  }

  private covers(watch: Watch<Row>, row: Row): boolean {
    return isWithin(row, watch, this.source.compare);
  }

  private receive(watch: Watch<Row>, page: Row[], isLastPage: boolean): void {
    clearTimeout(this.timer);
    this.failures = 0;
    watch.answered = true;
    watch.last = isLastPage ? undefined : page.at(-1);

    const before = this.store.getState();
    const rows = withPage(before.rows, page, watch, this.source.compare);
    const hasMore = rows.slice(-1).some((last) => this.isEdge(last));
    this.publish({ rows, hasMore, status: 'live', known: true });
    this.watchWhatIsWanted();
  }

  private deny(): void {
    this.stop();
    this.publish({ rows: [], hasMore: false, status: 'denied', known: true });
  }

  private retryLater(): void {
    this.stop();
    this.store.setState({ status: 'reconnecting' });
    this.timer = setTimeout(() => this.listenAgain(), backOff(this.failures, SECOND, 30 * SECOND));
    this.failures += 1;
  }

  private publish(state: ListState<Row>): void {
    const before = this.store.getState();
    this.store.setState(state);
    if (before.known && before.rows === state.rows) return;

    const ids = new Set(state.rows.map(({ id }) => id));
    const goneIds = before.rows.map(({ id }) => id).filter((id) => !ids.has(id));
    if (goneIds.length > 0) this.onRowsGone(goneIds);
    writeCache(this.source, state.rows.slice(0, this.source.pageSize));
  }
}
