import { setOfficial } from '@/functions/src/official/setOfficial';

import { foundGroup } from '../support/groups';
import { pushesTo } from './support/outbox';
import { card, control, expect, fill, shown, tap, test } from './support/test';

test('a clerk alerts the municipality in two languages, and gives the all-clear', async ({
  village,
  phoneOf,
}) => {
  const clerk = await village.resident('Sandra');
  const resident = await village.resident('Luc', village.balsthal, { language: 'fr' });
  const council = await foundGroup(clerk, { name: 'Council', kind: 'institution' });
  await setOfficial(council.id, village.balsthal.id);
  const [sandra, luc] = [await phoneOf(clerk), await phoneOf(resident)];

  await tap(sandra, 'New post');
  await tap(sandra, 'Council', 'radio');
  await fill(sandra, 'Title', 'Burst water main');
  await tap(sandra, /^Send as an alert/, 'switch');
  await tap(sandra, 'Français', 'radio');
  await fill(sandra, 'Title · Français', 'Rupture de conduite');
  await tap(sandra, 'Publish');

  await expect(control(luc, 'Lire')).toBeVisible();
  await expect(shown(card(luc, 'Rupture de conduite'), 'Officiel')).toBeVisible();
  await expect
    .poll(() => pushesTo(resident.id))
    .toMatchObject([{ title: 'Alerte\u00a0: Rupture de conduite' }]);

  await tap(sandra, 'Read');
  await tap(sandra, 'Give the all-clear');
  await tap(sandra.getByRole('dialog'), 'Send');
  await expect(shown(luc, /^Fin d’alerte depuis/)).toBeVisible();
  await expect(control(luc, 'Lire')).toBeHidden();
});
