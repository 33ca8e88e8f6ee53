/** Shares one live list among all components with the same query. */
import { clearCache, dropFromCaches } from './cache';
import { LiveList } from './liveList';
import type { Identified, Source } from './source';

/** Lists that nobody shows keep listening for a while, so that going back costs no read. */
const MAX_IDLE_LISTS = 12;

interface Shared {
  list: LiveList<Identified>;
  holders: number;
}

/** Least recently released first. */
const shared = new Map<string, Shared>();

const allLists = (): LiveList<Identified>[] => [...shared.values()].map(({ list }) => list);

function forgetElsewhere(collection: string, ids: string[]): void {
  const selfCorrecting = allLists().filter((list) => list.isRunning);
  const names = selfCorrecting.map(({ source }) => source.cacheName);
  dropFromCaches(collection, ids, names);
}

export function listFor<Row extends Identified>(source: Source<Row>): LiveList<Row> {
  const entry = shared.get(source.key) ?? {
    list: new LiveList<Identified>(source, (ids) => forgetElsewhere(source.collection, ids)),
    holders: 0,
  };
  shared.set(source.key, entry);
  // Equal keys mean the same query, and so the same type of row.
  return entry.list as unknown as LiveList<Row>;
}

/** Keeps the source's list running until the result is called. */
export function holdList<Row extends Identified>(held: LiveList<Row>): () => void {
  const list = held as unknown as LiveList<Identified>;
  const { key } = list.source;
  const entry = shared.get(key) ?? { list, holders: 0 };
  shared.set(key, entry);
  entry.holders += 1;
  if (!list.isRunning) list.restart();

  return () => {
    entry.holders -= 1;
    if (shared.delete(key)) shared.set(key, entry);
    // Not at once: a screen that replaces another holds its lists only after these are released.
    queueMicrotask(() => closeIdleLists(MAX_IDLE_LISTS));
  };
}

export function allListsSettled(): Promise<unknown> {
  return Promise.all(allLists().map((list) => list.settled()));
}

/** Like `holdList`, but starts after the lists now loading, so as not to delay them. */
export function holdListLast<Row extends Identified>(list: LiveList<Row>): () => void {
  let isWanted = true;
  let release: (() => void) | undefined;
  // Not at once: the lists further down the screen are held only after this one.
  queueMicrotask(() => {
    void allListsSettled().then(() => {
      if (isWanted) release = holdList(list);
    });
  });
  return () => {
    isWanted = false;
    release?.();
  };
}

/** For a list that a call answers: it is asked anew for each screen, and stops with it. */
export function holdListAnew<Row extends Identified>(list: LiveList<Row>): () => void {
  const release = holdList(list);
  return () => {
    release();
    list.stop();
  };
}

/** Starts a list that no screen shows, so that its cache is up to date offline. */
export function updateOfflineCopy<Row extends Identified>(source: Source<Row>): void {
  const release = holdList(listFor(source));
  release();
}

function closeIdleLists(spared: number): void {
  const idle = [...shared.values()].filter(({ holders }) => holders === 0);
  for (const { list } of idle.slice(0, Math.max(idle.length - spared, 0))) {
    list.stop();
    shared.delete(list.source.key);
  }
}

/** A row that some list has already loaded, so that its own screen can open at once. */
export function peekRow<Row extends Identified>(source: Source<Row>): Row | undefined {
  return allLists()
    .filter((list) => list.source.collection === source.collection)
    .flatMap((list) => list.store.getState().rows as Row[])
    .find((row) => source.keeps(row));
}

/** Call when the person has gained access to something. */
export function retryDeniedLists(): void {
  allLists()
    .filter((list) => list.store.getState().status === 'denied')
    .forEach((list) => list.restart());
}

/** After the person lost access to something: nothing stays that the server does not send again. */
export function reloadAllLists(): void {
  closeIdleLists(0);
  clearCache();
  for (const list of allLists()) {
    // What is on screen waits for its answer, or a form that rests on it would lose its typing.
    list.store.setState({ known: false });
    list.restart();
  }
}

export function closeAllLists(): void {
  allLists().forEach((list) => list.stop());
  shared.clear();
  clearCache();
}
