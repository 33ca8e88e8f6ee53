import { dayOf } from '@/domain/time/days';
import { wasteZones } from '@/functions/src/core/collections';
import { deleteWasteZone } from '@/functions/src/waste/manageZones';
import { chooseZone, foundZone } from '../support/waste';
import { chooseDate } from './support/composer';
import { control, expect, fill, shown, tap, test } from './support/test';

async function openWasteDays(page) {
  await tap(page, 'Village', 'tab');
  await tap(page, 'Waste days');
}

test('a clerk finds the way to the first zone under Village', async ({ village, phoneOf }) => {
  const sandra = await village.resident('Sandra');
  await sandra.call(deleteWasteZone, await foundZone(sandra, village.balsthal.id));
  const page = await phoneOf(sandra);
  await openWasteDays(page);
  await tap(page, 'Manage the waste days');
  await expect(control(page, 'Add a zone')).toBeVisible();
});

test('a clerk checks a zone’s dates, and removes a kind', async ({ village, phoneOf }) => {
  const sandra = await village.resident('Sandra');
  const zone = await foundZone(sandra, village.balsthal.id);
  const pickups = [{ kind: 'Glass', day: dayOf(Date.now(), 2) }];
  await wasteZones().doc(zone.zoneId).update({ pickups });
  const page = await phoneOf(sandra);
  await page.goto(`/group/${zone.groupId}/waste/${zone.zoneId}`);
  await tap(page, 'Show the dates');
  await expect(shown(page.getByRole('dialog'), 'Glass')).toBeVisible();

  await page.keyboard.press('Escape');
  await tap(page, 'Glass');
  await tap(page, 'Remove “Glass”');
  await tap(page.getByRole('dialog'), 'Remove “Glass”');
  await expect(control(page, 'Paste a table')).toBeVisible();
  await expect(control(page, 'Glass')).toBeHidden();
});

test('a zone without dates does not claim that nothing is collected', async ({
  village,
  phoneOf,
}) => {
  const { zoneId } = await foundZone(await village.resident('Sandra'), village.balsthal.id);
  const anna = await village.resident('Anna');
  await chooseZone(anna, zoneId);
  const page = await phoneOf(anna);
  await openWasteDays(page);
  await expect(shown(page, /has not entered the coming dates/)).toBeVisible();
  await expect(control(page, 'Manage the waste days')).toBeHidden();
});

test('a clerk enters a date by hand, and corrects a pasted table', async ({ village, phoneOf }) => {
  const sandra = await village.resident('Sandra');
  const { groupId, zoneId } = await foundZone(sandra, village.balsthal.id);
  const page = await phoneOf(sandra);
  await page.goto(`/group/${groupId}/waste/${zoneId}`);
  await tap(page, /^Enter dates/);
  await fill(page, 'Kind of waste', 'Glass');
  await chooseDate(page, 3, 'First collection');
  await tap(page, 'Save');
  await expect(control(page, /^Glass/)).toBeVisible();

  async function paste(day) {
    await tap(page, /^Paste a table/);
    await fill(page, 'Table', `Date\tKind\n${day}.2.${new Date().getFullYear() + 1}\tPaper`);
    await tap(page, 'Show the preview');
  }
  await paste(31);
  await expect(shown(page, /^Row 2: .* has no valid date/)).toBeVisible();
  await paste(12);
  await control(page, 'Import').waitFor();
  await expect(control(page, 'Delete zone')).toBeHidden();
  await tap(page, 'Back');
  await paste(13);
  await tap(page, 'Import');
  const stored = async () => (await wasteZones().doc(zoneId).get()).data().pickups;
  await expect.poll(stored).toMatchObject([{ kind: 'Glass' }, { kind: 'Paper' }]);
});
