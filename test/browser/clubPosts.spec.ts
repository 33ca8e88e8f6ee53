import { changeMembership } from '@/functions/src/groups/changeMembership';

import { admit, foundGroup } from '../support/groups';
import { control, expect, tap, test } from './support/test';

test('acceptance 10: a group is offered as an author only to its editors', async ({
  village,
  phoneOf,
}) => {
  const [ruedi, anna] = [await village.resident('Ruedi'), await village.resident('Anna')];
  const band = await foundGroup(ruedi, { name: 'Brass band' });
  await admit(ruedi, band.id, anna);
  const page = await phoneOf(anna);

  await tap(page, 'New post');
  await expect(control(page, 'My groups', 'radio')).toBeVisible();
  await expect(control(page, 'Brass band', 'radio')).toBeHidden();

  await ruedi.call(changeMembership, {
    groupId: band.id,
    action: 'setRole',
    userId: anna.id,
    role: 'editor',
  });
  await expect(control(page, 'Brass band', 'radio')).toBeVisible();
});
