import { posts } from '@/functions/src/core/collections';
import { migrate } from '@/functions/src/migrations/migrate';
import { closedAddressees } from '@/functions/src/migrations/steps/closedAddressees';
import { read, server } from '../../../support/server';

test('a post keeps only the groups that are still open', async () => {
  const ref = posts().doc('bicycle');
  await ref.update({ visibility: 'groups', groupIds: ['closed', 'musikverein'] });
  await migrate({ now: server.services.now, report() {} }, [
    { ...closedAddressees, name: 'again' },
  ]);
  expect(await read(ref)).toMatchObject({
    groupIds: ['musikverein'],
    audiences: ['group:musikverein'],
  });
});
