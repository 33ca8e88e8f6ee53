import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { signUp } from '@/dev/demo/resident';
import { posts, regions, users } from '@/functions/src/core/collections';

import { runAdmin } from '../support/admin';
import { foundGroup } from '../support/groups';
import { read, server } from '../support/server';
import { newPhone, publish } from '../support/village';

async function admin(...args) {
  const printed = await runAdmin(...args);
  await server.runJobs();
  return printed;
}

function fileWith(text) {
  const path = join(mkdtempSync(join(tmpdir(), 'tilia-')), 'directory.csv');
  writeFileSync(path, text);
  return path;
}

const directory = fileWith(`Ortschaftsname;PLZ4;Gemeindename;BFS-Nr;Kantonskürzel
Oberdorf;4901;Oberwil;2001;SO
Unterdorf;4902;Unterwil;2002;SO
Hinterdorf;4903;Äschi;2003;SO
`);

const importRegion = (name, ...choice) =>
  admin('region', 'import', directory, '--name', name, ...choice);

test('a dry run lists the municipalities and stores nothing', async () => {
  expect(await importRegion('Trial', '--municipalities', '2001', '--dry-run')).toBe(
    '2001\tOberwil\t4901',
  );
  expect(await read(regions().doc('trial'))).toBeUndefined();
});

test('importing again extends a region, and strands nobody', async () => {
  await importRegion('Wil', '--municipalities', '2001,2002');
  const details = { firstName: 'Anna', lastName: 'Muster', postalCode: '4901', phone: newPhone() };
  const anna = users().doc((await signUp(server.services, details)).id);
  await anna.update({ selectedMunicipalityIds: ['2001'] });

  await importRegion('Wil', '--municipalities', '2003');
  await importRegion('Wil', '--canton', 'so');
  expect((await read(regions().doc('wil'))).municipalityIds).toEqual(['2003', '2001', '2002']);
  expect(await read(anna)).toMatchObject({
    selectedMunicipalityIds: ['2003', '2001'],
    audiences: expect.arrayContaining(['home:2001', 'from:2003']),
  });

  await expect(importRegion('Other', '--canton', 'SO')).rejects.toThrow(
    'already belongs to the region "wil"',
  );
  const wrongFile = admin(
    'region',
    'import',
    fileWith('a;b\n1;2'),
    '--name',
    'Other',
    '--canton',
    'SO',
  );
  await expect(wrongFile).rejects.toThrow(/column|header/);
  expect(await read(regions().doc('other'))).toBeUndefined();
});

test('the operator manages a resident by their number', async () => {
  const village = await server.foundVillage();
  const [anna, beat] = [await village.resident('Anna'), await village.resident('Beat')];
  const here = ['--municipality', village.balsthal.id];
  const account = () => read(users().doc(anna.id));
  const post = await publish(anna);
  const council = await foundGroup(beat, { name: 'Gemeinderat' });

  await admin('moderator', 'appoint', anna.phone, ...here);
  expect((await account()).role).toBe('moderator');
  await admin('moderator', 'dismiss', anna.phone, ...here);
  expect((await account()).role).toBe('resident');

  await admin('group', 'owner', 'gemeinderat', anna.phone);
  await admin('group', 'official', council.id, ...here);
  expect((await account()).groups[council.id]).toMatchObject({
    role: 'owner',
    officialFor: village.balsthal.id,
  });

  await admin('account', 'rename', anna.phone, 'Anne', 'Müller');
  expect((await read(posts().doc(post.id))).authorName).toBe('Anne Müller');
  expect(JSON.parse(await admin('account', 'export', anna.phone)).posts).toMatchObject([
    { id: post.id },
  ]);

  await admin('account', 'delete', anna.phone, '--yes');
  await expect(admin('account', 'export', anna.phone)).rejects.toThrow('No account has the number');
});

test('the minimum app version holds in every region, also in one imported later', async () => {
  await server.foundVillage();
  expect(await admin('app', 'min-version')).toBe('No region has a minimum.');
  await expect(admin('app', 'min-version', '2.0')).rejects.toThrow('three numbers');
  await expect(admin('app', 'min-version', '20.0.0')).rejects.toThrow('lock everyone out');
  expect(await admin('app', 'min-version', '2.0.0')).toBe(
    'Apps older than 2.0.0 ask to be updated.',
  );

  const file = fileWith(
    'Ortschaftsname;PLZ4;Gemeindename;BFS-Nr;Kantonskürzel\nNeudorf;6901;Neuwil;1299;UR',
  );
  await admin('region', 'import', file, '--name', 'Later', '--canton', 'UR');
  const { docs } = await regions().get();
  expect(new Set(docs.map((doc) => doc.data().minAppVersion))).toEqual(new Set(['2.0.0']));
});
