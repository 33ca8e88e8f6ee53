import fc from 'fast-check';

import { provideServices } from '@/lib/services';
import { useSession } from '@/lib/stores/session';
import { closeAllLists, holdList, listFor, reloadAllLists } from '@/lib/sync/lists';
import { LiveList } from '@/lib/sync/liveList';

vi.mock('@/lib/failures', () => ({ inBackground: () => {} }));
vi.mock('expo-crypto', () => import('node:crypto'));
vi.useFakeTimers();

const PAGE_SIZE = 3;
const compare = (one, other) => one.rank - other.rank;
const rowOf = (rank, text = '') => ({ id: `row${rank}`, rank, text });

/** A database that answers its listeners when told to, and counts what it sends. */
function database(ranks, key = 'rows') {
  const db = { rows: ranks.map((rank) => rowOf(rank)), listeners: new Set(), reads: 0 };
  db.answer = () => {
    for (const listener of db.listeners) {
      const { after, observer, sent = [] } = listener;
      const following = db.rows.filter((row) => !after || compare(row, after) > 0);
      listener.sent = following.sort(compare).slice(0, PAGE_SIZE);
      db.reads += listener.sent.filter((row) => !sent.includes(row)).length;
      const copies = listener.sent.map((row) => ({ ...row }));
      observer.onPage(copies, copies.length < PAGE_SIZE);
    }
  };
  const listen = (after, observer) => {
    const listener = { after, observer };
    db.listeners.add(listener);
    return () => db.listeners.delete(listener);
  };
  const names = { key, cacheName: key, collection: 'rows' };
  db.source = { ...names, pageSize: PAGE_SIZE, compare, keeps: () => true, listen };
  db.afterRestart = () => new LiveList(db.source, () => {}).store.getState();
  return db;
}

function open(db) {
  const list = listFor(db.source);
  holdList(list);
  db.answer();
  return Object.assign(list, { state: list.store.getState });
}

function scrollThrough(list, db) {
  for (let index = 0; index < list.state().rows.length; index += 1) {
    list.setVisibleIds([list.state().rows[index].id]);
    db.answer();
    if (index >= list.state().rows.length - 1) list.loadMore();
    db.answer();
  }
}

let files;

beforeEach(() => {
  files = new Map();
  const device = {
    files: {
      read: (path) => files.get(path) ?? null,
      write: async (path, text) => files.set(path, text),
      remove: async (start) =>
        files.forEach((_, path) => path.startsWith(start) && files.delete(path)),
    },
  };
  provideServices({ device, reportFault: () => {} });
  useSession.setState({ userId: 'anna' });
  closeAllLists();
});

test('a long scroll reads each row once, and keeps few listeners', () => {
  const db = database([...Array(100).keys()]);
  const list = open(db);
  scrollThrough(list, db);
  expect(list.state()).toMatchObject({ rows: db.rows, hasMore: false });
  expect(db.reads).toBe(100);
  expect(db.listeners.size).toBe(4);
});

test('a preview shows until the answer, and never after it or once the list is closed', () => {
  const db = database([1, 3]);
  const list = listFor(db.source);
  holdList(list);
  list.preview([rowOf(1), rowOf(2)]);
  expect(list.store.getState()).toMatchObject({ rows: [rowOf(1), rowOf(2)], status: 'loading' });
  db.answer();
  list.preview([rowOf(2)]);
  expect(list.store.getState().rows).toEqual(db.rows);

  const unanswered = database([], 'others');
  const closed = listFor(unanswered.source);
  holdList(closed);
  closeAllLists();
  closed.preview([rowOf(1)]);
  expect(unanswered.afterRestart().known).toBe(false);
});

test('a change to one row replaces only that row', () => {
  const db = database([1, 2, 3]);
  const list = open(db);
  const before = list.state().rows;
  db.rows[1] = rowOf(2, 'edited');
  db.answer();
  expect(list.state().rows.map((row, index) => row === before[index])).toEqual([true, false, true]);
});

test('whatever changed meanwhile, scrolling through shows exactly what the server has', () => {
  const ranks = fc.uniqueArray(fc.nat(40), { maxLength: 30 });
  const property = fc.property(fc.array(ranks, { minLength: 2, maxLength: 4 }), (versions) => {
    closeAllLists();
    const db = database([]);
    const list = open(db);
    versions.forEach((version, number) => {
      db.rows = version.map((rank) => rowOf(rank, `version ${number}`)).sort(compare);
      db.answer();
      scrollThrough(list, db);
      expect(list.state().rows).toEqual(db.rows);
    });
  });
  fc.assert(property, { seed: 7, numRuns: 200 });
});

test('the cache paints before any answer, for its own account only', () => {
  const db = database([1, 2]);
  open(db);
  expect(db.afterRestart()).toMatchObject({ rows: db.rows, known: true, status: 'loading' });
  useSession.setState({ userId: 'beat' });
  expect(db.afterRestart()).toMatchObject({ rows: [], known: false });
});

test('a cache file that was cut short counts as no cache', () => {
  const db = database([1, 2]);
  open(db);
  files.forEach((text, path) => files.set(path, text.slice(0, 20)));
  expect(db.afterRestart()).toMatchObject({ rows: [], known: false });
});

test('a row that leaves one list leaves the caches of closed ones', () => {
  const [all, filtered] = [database([1, 2]), database([1, 2], 'filtered')];
  open(filtered).stop();
  open(all);
  all.rows.pop();
  all.answer();
  expect(filtered.afterRestart().rows).toEqual([rowOf(1)]);
});

test('rows go, from the cache too, when access ends', () => {
  const [denied, other] = [database([1]), database([2], 'other')];
  const list = open(denied);
  open(other);
  denied.listeners.forEach(({ observer }) => observer.onFailure('denied'));
  expect(list.state()).toMatchObject({ rows: [], status: 'denied' });
  expect(denied.afterRestart().rows).toEqual([]);
  reloadAllLists();
  expect(other.afterRestart().rows).toEqual([]);
});

test('a list on screen keeps its rows while access to something else ends', () => {
  const db = database([1]);
  const list = open(db);
  reloadAllLists();
  expect(list.state().rows).toEqual(db.rows);
  db.answer();
  expect(db.afterRestart().rows).toEqual(db.rows);
});

test('a listener that fails keeps its rows and subscribes again', () => {
  const db = database([1]);
  const list = open(db);
  db.listeners.forEach(({ observer }) => observer.onFailure('failed'));
  expect(list.state()).toMatchObject({ rows: db.rows, status: 'reconnecting' });
  vi.advanceTimersByTime(1000);
  db.answer();
  expect(list.state().status).toBe('live');
});
