import { calendarFile } from '@/dev/demo/calendarFiles';
import { dayOf } from '@/domain/time/days';
import { setOfficial } from '@/functions/src/groups/setOfficial';
import { foundGroup } from '../support/groups';
import { card, control, expect, fill, shown, tap, test } from './support/test';

const inDays = (title, days) => ({ title, day: dayOf(Date.now(), days) });

async function chooseFile(page, text) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, 'Choose a file'),
  ]);
  await chooser.setFiles({
    name: 'dates.ics',
    mimeType: 'text/calendar',
    buffer: Buffer.from(text),
  });
}

async function openAgenda(page, group) {
  await page.goto(`/group/${group.id}`);
  await tap(page, 'Agenda', 'tab');
}

test('an editor previews a calendar, imports it, and imports its next version', async ({
  village,
  phoneOf,
}) => {
  const president = await village.resident('Ruedi');
  const club = await foundGroup(president);
  const page = await phoneOf(president);
  await openAgenda(page, club);
  await tap(page, 'Import a calendar');

  await chooseFile(page, 'Name;Date');
  await expect(page.getByText('This file is not a calendar.')).toBeVisible();
  await chooseFile(page, calendarFile(inDays('Frühlingskonzert', 3), inDays('Outing', 5)));
  await expect(shown(page, '2 dates will be added')).toBeVisible();
  await expect(control(page, 'Members only', 'radio')).toBeChecked();
  await tap(page, 'The whole region', 'radio');
  await expect(control(page, 'The whole region', 'radio')).toBeChecked();
  await tap(page, 'Import');
  await expect(card(page, 'Frühlingskonzert')).toBeVisible();

  await tap(page, 'Import a calendar');
  await chooseFile(page, calendarFile(inDays('Frühlingskonzert', 4)));
  await expect(shown(page, '1 date will be changed')).toBeVisible();
  await expect(shown(page, '1 date will be cancelled')).toBeVisible();
  await expect(control(page, 'The whole region', 'radio')).toBeChecked();
  await tap(page, 'Import');
  await expect(card(page, 'Outing')).toContainText('Cancelled');
  await expect(card(page, 'Frühlingskonzert')).toHaveCount(1);

  await tap(page, 'Posts', 'tab');
  await expect(shown(page, 'No public posts yet')).toBeVisible();
});

test('a clerk imports waste days, and a resident sees their own under Village', async ({
  village,
  phoneOf,
}) => {
  const sandra = await village.resident('Sandra');
  const council = await foundGroup(sandra, { kind: 'institution' });
  await setOfficial(council.id, village.balsthal.id);
  const clerk = await phoneOf(sandra);
  await openAgenda(clerk, council);
  await tap(clerk, 'Waste days');
  await tap(clerk, 'Add a zone');
  await fill(clerk, 'Name of the zone', 'Old town');
  await tap(clerk, 'Save');
  await chooseFile(clerk, calendarFile(inDays('Glass', 2), inDays('Paper', 3)));
  await tap(clerk, 'Import');
  await expect(control(clerk, 'Old town')).toContainText('Dates until');

  const anna = await phoneOf(await village.resident('Anna'));
  await tap(anna, 'Village', 'tab');
  await tap(anna, 'Waste days');
  await tap(anna, 'Old town', 'radio');
  await tap(anna, 'Glass', 'checkbox');
  await expect(control(anna, 'Remind me', 'switch')).toBeChecked();
  await tap(anna, 'Back');
  await expect(shown(anna, 'Paper')).toBeVisible();
  await expect(shown(anna, 'Glass')).toBeHidden();
});
