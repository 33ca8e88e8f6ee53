/** The first page of each recent list, on disk, for the signed-in account only. */
import { dequal } from 'dequal';

import type { BrowserTabs } from '@/lib/device/types';
import { inBackground } from '@/lib/failures';
import { newId } from '@/lib/ids';
import { services } from '@/lib/services';
import { useSession } from '@/lib/stores/session';

import type { Identified, Source } from './source';
import { accountFolder, readIfCurrent, writeStored } from './storedJson';

const MAX_LISTS = 150;

interface Entry {
  name: string;
  file: string;
  collection: string;
  ids: string[];
}

let loaded: { folder: string; entries: Entry[] } | null = null;

function cacheFolder(): string | null {
  const { userId } = useSession.getState();
  return userId && `${accountFolder(userId)}/cache`;
}

/** Oldest first. */
function entriesIn(folder: string): Entry[] {
  if (loaded?.folder !== folder) {
    const entries = readIfCurrent<Entry[]>(`${folder}/index.json`);
    // Rows that no index names would never be removed.
    if (!entries) inBackground(services().device.files.remove(folder));
    loaded = { folder, entries: entries ?? [] };
  }
  return loaded.entries;
}

function rowsOf<Row>(folder: string, { file }: Entry): Row[] | null {
  return readIfCurrent<Row[]>(`${folder}/${file}`);
}

function store(folder: string, entry: Omit<Entry, 'ids'>, rows: Identified[]): void {
  const before = entriesIn(folder);
  inBackground(writeStored(`${folder}/${entry.file}`, rows));
  const updated = { ...entry, ids: rows.map(({ id }) => id) };
  // The index needs no write if it has this entry, and far from its oldest.
  if (before.slice(-MAX_LISTS / 2).some((other) => dequal(other, updated))) return;

  const entries = [...before.filter(({ name }) => name !== entry.name), updated];
  for (const { file } of entries.splice(0, entries.length - MAX_LISTS)) {
    inBackground(services().device.files.remove(`${folder}/${file}`));
  }
  loaded = { folder, entries };
  inBackground(writeStored(`${folder}/index.json`, entries));
  services().device.tabs?.tell('cacheChanged');
}

/** Reads the index anew after another tab has changed it. */
export function followCacheOf(tabs: BrowserTabs): void {
  tabs.listen('cacheChanged', () => (loaded = null));
}

/** Whether someone is signed in for whom no list is saved. */
export function isCacheEmpty(): boolean {
  const folder = cacheFolder();
  return !!folder && entriesIn(folder).length === 0;
}

/** Null when the list has never been loaded, which is not the same as empty. */
export function readCache<Row extends Identified>(source: Source<Row>): Row[] | null {
  const folder = cacheFolder();
  const entry = folder && entriesIn(folder).find(({ name }) => name === source.cacheName);
  return entry ? (rowsOf<Row>(folder, entry)?.filter((row) => source.keeps(row)) ?? null) : null;
}

export function writeCache<Row extends Identified>(source: Source<Row>, rows: Row[]): void {
  const folder = cacheFolder();
  if (!folder) return;
  const { cacheName: name, collection } = source;
  const file = entriesIn(folder).find((entry) => entry.name === name)?.file ?? `${newId()}.json`;
  store(folder, { name, file, collection }, rows);
}

/** Takes rows that may have been hidden or deleted out of every cache but the named ones. */
export function dropFromCaches(collection: string, ids: string[], except: string[]): void {
  const folder = cacheFolder();
  if (!folder) return;
  for (const entry of entriesIn(folder)) {
    const holdsOne = entry.collection === collection && entry.ids.some((id) => ids.includes(id));
    if (!holdsOne || except.includes(entry.name)) continue;
    const rest = rowsOf<Identified>(folder, entry)?.filter(({ id }) => !ids.includes(id));
    store(folder, entry, rest ?? []);
  }
}

export function clearCache(): void {
  const folder = cacheFolder();
  if (!folder) return;
  loaded = { folder, entries: [] };
  inBackground(services().device.files.remove(folder));
  services().device.tabs?.tell('cacheChanged');
}
