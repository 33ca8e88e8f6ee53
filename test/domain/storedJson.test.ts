import { provideServices } from '@/lib/services';
import { useSession } from '@/lib/stores/session';
import { readCache } from '@/lib/sync/cache';
import { FILE_MIGRATIONS } from '@/lib/sync/fileMigrations';
import { readStored, writeStored } from '@/lib/sync/storedJson';
import { newDisk } from '../support/disk';

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('@/lib/failures', () => ({ inBackground() {} }));
vi.mock('@/lib/sync/fileMigrations', () => ({ FILE_MIGRATIONS: [] }));

const POSTS = 'accounts/anna/drafts/posts.json';
const inFormat1 = (data) => JSON.stringify({ format: 1, data });
const addStep = (name) =>
  FILE_MIGRATIONS.push({ name, files: { 'posts.json': (stored) => [...stored, name] } });

function startWith(contents) {
  const files = newDisk(Object.entries(contents));
  provideServices({ device: { files } });
  return files;
}

beforeEach(() => void FILE_MIGRATIONS.splice(0));

test('a file goes through each step once, and only through those meant for it', async () => {
  startWith({ [POSTS]: inFormat1([]), 'account.json': inFormat1('Anna') });
  addStep('first');
  await writeStored(POSTS, readStored(POSTS));
  addStep('second');
  addStep('third');
  expect(readStored(POSTS)).toEqual(['first', 'second', 'third']);
  expect(readStored('account.json')).toBe('Anna');
});

test('a cache of an earlier format is removed, and the drafts beside it stay', () => {
  const files = startWith({
    [POSTS]: inFormat1([]),
    'accounts/anna/cache/index.json': inFormat1([{ name: 'feed', file: 'rows.json' }]),
    'accounts/anna/cache/rows.json': inFormat1([{ id: 'old' }]),
  });
  useSession.setState({ userId: 'anna' });
  expect(readCache({ cacheName: 'feed', keeps: () => true })).toBeNull();
  expect([...files.contents.keys()]).toEqual([POSTS]);
});
