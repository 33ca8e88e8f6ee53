import { bioForm, DAILY_PHOTO_CHANGES, MAX_BIO_LENGTH } from '@/domain/accounts/profile';
import { HOUR } from '@/domain/durations';
import { profiles, users } from '@/functions/src/core/collections';
import { castOfPeople, whoMay } from '../support/rules';
import { server } from '../support/server';

let village, people;

beforeAll(async () => {
  village = await server.foundVillage();
  people = await castOfPeople(village);
});

test('a search finds nobody in another municipality, and nobody who opted out', async () => {
  const search = (db) =>
    db
      .collection('profiles')
      .where('municipalityId', '==', village.balsthal.id)
      .where('searchPrefixes', 'array-contains-any', ['olg']);
  const amongListed = (db) => search(db).where('directoryOptOut', '==', false).get();
  expect(await whoMay(people, amongListed)).toEqual(['owner', 'neighbour']);
  expect(await whoMay(people, (db) => search(db).get())).toEqual([]);
});

test.each(['ü', '🌳'])('the longest bio of %s that the form takes is saved', async (letter) => {
  const changes = bioForm.parse({ bio: letter.repeat(MAX_BIO_LENGTH) });
  const save = (db) => db.doc(`profiles/${people.owner.id}`).update(changes);
  expect(await whoMay(people, save)).toEqual(['owner']);
});

test('a suspended person can take things off their profile, but put nothing on it', async () => {
  const suspended = await village.resident('Sam');
  await profiles().doc(suspended.id).update({ bio: 'Rude', photoUrl: 'https://media.test/a' });
  await users().doc(suspended.id).update({ suspended: true });
  const whoMaySave = (changes) =>
    whoMay({ suspended }, (db) => db.doc(`profiles/${suspended.id}`).update(changes));
  for (const changes of [{ bio: 'Ruder' }, { photoUrl: 'https://media.test/b' }]) {
    expect(await whoMaySave(changes)).toEqual([]);
  }
  for (const changes of [{ directoryOptOut: true }, { bio: '' }, { photoUrl: null }]) {
    expect(await whoMaySave(changes)).toEqual(['suspended']);
  }
});

test('past the day’s photos one can still remove the last, but not reset the count', async () => {
  const fickle = await village.resident('Fiona');
  const whoMayUpdate = (collection, changes) =>
    whoMay({ fickle }, (db) => db.doc(`${collection}/${fickle.id}`).update(changes));
  async function whoMaySetPhoto(count, until) {
    await users().doc(fickle.id).update({ photoChanges: { count, until } });
    return whoMayUpdate('profiles', { photoUrl: server.uploadPicture(fickle) });
  }
  expect(await whoMaySetPhoto(DAILY_PHOTO_CHANGES - 1, Date.now() + HOUR)).toEqual(['fickle']);
  expect(await whoMaySetPhoto(DAILY_PHOTO_CHANGES, Date.now() - HOUR)).toEqual(['fickle']);
  expect(await whoMaySetPhoto(DAILY_PHOTO_CHANGES, Date.now() + HOUR)).toEqual([]);
  expect(await whoMayUpdate('users', { photoChanges: null })).toEqual([]);
  for (const changes of [{ bio: 'Undecided' }, { photoUrl: null }]) {
    expect(await whoMayUpdate('profiles', changes)).toEqual(['fickle']);
  }
});
