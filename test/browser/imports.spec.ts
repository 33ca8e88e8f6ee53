import { calendarFile } from '@/dev/demo/calendarFiles';
import { dayOf } from '@/domain/time/days';
import { setOfficial } from '@/functions/src/groups/setOfficial';
import { foundGroup } from '../support/groups';
import { card, control, expect, fill, shown, tap, test } from './support/test';

const inDays = (title, days) => ({ title, day: dayOf(Date.now(), days) });

async function chooseFile(page, ...texts) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, /^Choose (a file|files)$/),
  ]);
  await chooser.setFiles(
    texts.map((text, index) => ({
      name: `dates${index + 1}.ics`,
      mimeType: 'text/calendar',
      buffer: Buffer.from(text),
    })),
  );
}

async function openAgenda(page, group) {
  await page.goto(`/group/${group.id}`);
  await tap(page, 'Agenda', 'tab');
}

test('an editor previews a calendar, imports it and its next version, and removes it', async ({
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

  await tap(page, 'Agenda', 'tab');
  await tap(page, 'Import a calendar');
  await tap(page, 'Remove calendar');
  await tap(page.getByRole('dialog'), 'Remove calendar');
  await expect(control(page, 'Import a calendar')).toBeVisible();
  await expect(card(page, 'Frühlingskonzert')).toHaveCount(0);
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
  const glass = calendarFile(inDays('Glass', 2));
  await chooseFile(clerk, glass, Buffer.from(calendarFile(inDays('Grüngut', 3)), 'latin1'));
  await expect(clerk.getByRole('status').filter({ hasText: 'UTF-8' })).toContainText('dates2.ics');
  await chooseFile(clerk, glass, calendarFile(inDays('Paper', 3)));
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
