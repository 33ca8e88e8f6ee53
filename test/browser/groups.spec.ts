import { labelsFromTheTop } from '@/dev/tools/browser/rows';
import { DAY, HOUR } from '@/domain/durations';
import { saveComment } from '@/functions/src/comments/saveComment';
import { changeMembership } from '@/functions/src/groups/changeMembership';
import { deleteAccount } from '@/functions/src/privacy/deleteAccount';
import { admit, foundGroup } from '../support/groups';
import { publish } from '../support/village';
import { chooseDate, openMoreOptions } from './support/composer';
import { storedText } from './support/files';
import { pickPhoto } from './support/photos';
import { answer } from './support/settings';
import { control, expect, fill, shown, tap, test } from './support/test';

async function openDirectory(page) {
  await tap(page, 'Village', 'tab');
  await tap(page, 'Groups');
}

test('the life of a club, from its founding to its closing', async ({ village, phoneOf }) => {
  test.slow();
  const ruedi = await phoneOf(await village.resident('Ruedi'));
  const anna = await phoneOf(await village.resident('Anna'));

  await test.step('founding it', async () => {
    await openDirectory(ruedi);
    await tap(ruedi, 'Start a group');
    await fill(ruedi, 'Name', 'Brass band');
    await fill(ruedi, 'Website (optional)', 'javascript:alert(1)');
    await tap(ruedi, 'Create group');
    await expect(shown(ruedi, 'Please enter a web address such as www.example.ch.')).toBeVisible();
    await tap(ruedi, 'Back');
    await answer(ruedi, 'Cancel');
    await fill(ruedi, 'Website (optional)', 'band.example');
    await tap(ruedi, 'Create group');
    await expect(control(ruedi, 'Post as the group')).toBeVisible();
    await expect(control(ruedi, 'Invite members')).toBeVisible();
  });

  await test.step('a request, withdrawn, made again and approved', async () => {
    await openDirectory(anna);
    await tap(anna, 'Brass band');
    await expect(shown(anna, 'https://band.example')).toBeVisible();
    await tap(anna, 'Members', 'tab');
    await expect(shown(anna, 'For members only')).toBeVisible();
    for (const label of ['Ask to join', 'Withdraw request', 'Ask to join']) await tap(anna, label);
    await ruedi.getByRole('button', { name: 'Manage group' }).click();
    await ruedi.getByRole('button', { name: 'Requests to join' }).click();
    await tap(ruedi, 'Approve');
    await expect(control(anna, 'Anna Muster')).toBeVisible();
    await expect(control(anna, 'Manage Ruedi Muster')).toHaveCount(0);
    await tap(ruedi, 'Back');
  });

  await test.step('a role and a team', async () => {
    const taps = ['Members and roles', 'Manage Anna Muster', 'Make an editor', 'Back', 'New team'];
    for (const label of taps) await tap(ruedi, label);
    await fill(ruedi, 'Name of the team', 'Committee');
    await tap(ruedi, 'Save');
    await tap(ruedi, 'Assign members');
    await tap(ruedi, 'Anna Muster', 'switch');
    await expect(shown(anna, 'Editor')).toBeVisible();
    await expect(shown(anna, '1 member · You are in it')).toBeVisible();
    await tap(ruedi, 'Back');
  });

  await test.step('the team’s chat', async () => {
    for (const label of ['Committee', 'Team chat']) await tap(anna, label);
    await expect(control(anna, 'Send')).toBeVisible();
    await tap(anna, 'Back');
    await tap(anna, 'Back');
  });

  await test.step('a new contact person, name and picture', async () => {
    await tap(anna, 'Portrait', 'tab');
    await expect(control(anna, 'Message')).toBeVisible();
    await tap(ruedi, 'Contact person');
    await tap(ruedi, 'Anna Muster', 'radio');
    await expect(control(ruedi, 'Ruedi Muster', 'radio')).not.toBeChecked();
    await expect(control(anna, 'Anna Muster')).toBeVisible();
    for (const label of ['Back', 'Edit portrait']) await tap(ruedi, label);
    await fill(ruedi, 'Name', 'Big band');
    await pickPhoto(ruedi, 'Choose a picture');
    await expect(control(ruedi, 'Remove the picture')).toBeVisible();
    await tap(ruedi, 'Save');
    await expect(control(anna, 'Big band', 'heading')).toBeVisible();
    await expect(anna.locator('img').filter({ visible: true })).toHaveCount(1);
  });

  await test.step('the editor’s event reaches the club’s website and calendar', async () => {
    await tap(anna, 'Agenda', 'tab');
    await tap(anna, 'Add an event');
    await fill(anna, 'Title', 'Spring concert');
    await fill(anna, 'Place', 'Church');
    await chooseDate(anna);
    await openMoreOptions(anna);
    await control(anna, 'Also on our website', 'switch').check();
    await tap(anna, 'Publish');
    await expect(shown(anna, 'Spring concert')).toBeVisible();

    for (const label of ['Our website', 'Show the addresses']) await tap(ruedi, label);
    for (const address of [/http\S+\.html/, /http\S+\.ics/]) {
      const [url] = (await ruedi.getByText(address).textContent()).match(address);
      expect(await (await fetch(url)).text()).toContain('Spring concert');
    }
    await tap(ruedi, 'Back');
  });

  await tap(ruedi, 'Close the group');
  await answer(ruedi, 'Close the group');
  await expect(shown(ruedi, 'No groups yet')).toBeVisible();
  await expect(shown(anna, 'This is no longer available')).toBeVisible();
});

test('the directory puts one’s own groups first, searches and filters', async ({
  village,
  phoneOf,
}) => {
  const [ruedi, resident] = [await village.resident('Ruedi'), await village.resident('Anna')];
  await foundGroup(ruedi, { name: 'Bäckerei Müller', kind: 'business', joinMode: 'open' });
  await foundGroup(ruedi, { name: 'Älplerchor' });
  await foundGroup(resident, { name: 'Zither circle' });
  const anna = await phoneOf(resident);
  const listed = () => labelsFromTheTop(anna.getByRole('button').filter({ hasText: '1 member' }));

  await openDirectory(anna);
  await expect.poll(listed).toEqual(['Zither circle', 'Älplerchor', 'Bäckerei Müller']);
  await anna.getByLabel('Search groups', { exact: true }).fill('muell');
  await expect.poll(listed).toEqual(['Bäckerei Müller']);
  await anna.getByLabel('Search groups', { exact: true }).clear();
  await tap(anna, 'Club', 'radio');
  await expect.poll(listed).toEqual(['Zither circle', 'Älplerchor']);

  await tap(anna, 'Älplerchor');
  await tap(anna, 'Ruedi Muster');
  // The choir takes members only on request, so his profile keeps it to himself.
  await expect.poll(listed).toEqual(['Bäckerei Müller']);
});

test('a forum leaves the feed, the agenda and the cache of someone who leaves', async ({
  village,
  phoneOf,
}) => {
  const [ruedi, resident] = [await village.resident('Ruedi'), await village.resident('Anna')];
  const { id: groupId } = await foundGroup(ruedi);
  await admit(ruedi, groupId, resident);
  const startsAt = Date.now() + DAY;
  const { id, title } = await publish(ruedi, {
    type: 'event',
    title: 'Secret rehearsal',
    visibility: 'groupInternal',
    groupIds: [groupId],
    event: { startsAt, endsAt: startsAt + HOUR, place: 'Hall' },
  });
  await resident.call(saveComment, { id, postId: id, body: 'I will be late.' });

  const anna = await phoneOf(resident);
  const files = () => storedText(anna);
  await expect(shown(anna, title)).toBeVisible();
  await expect.poll(files).toContain(title);

  await anna.goto(`/group/${groupId}`);
  await tap(anna, 'Agenda', 'tab');
  await expect(shown(anna, title)).toBeVisible();
  await tap(anna, 'Portrait', 'tab');
  await tap(anna, 'Leave group');
  await answer(anna, 'Leave group');
  await expect(control(anna, 'Ask to join')).toBeVisible();
  await tap(anna, 'Back');
  await expect(shown(anna, 'Nothing here yet — be the first to post')).toBeVisible();
  await tap(anna, 'Events', 'tab');
  await tap(anna, 'My agenda', 'tab');
  await expect(anna.getByText(title)).toHaveCount(0);
  await expect.poll(files).not.toContain(title);
});

test('a removed member loses the open forum at once, and cannot join again', async ({
  village,
  phoneOf,
}) => {
  const [ruedi, resident] = [await village.resident('Ruedi'), await village.resident('Anna')];
  const { id: groupId } = await foundGroup(ruedi, { joinMode: 'open' });
  const { title } = await publish(ruedi, { visibility: 'groupInternal', groupIds: [groupId] });
  const anna = await phoneOf(resident);

  await anna.goto(`/group/${groupId}`);
  await tap(anna, 'Forum', 'tab');
  await tap(anna, 'Join');
  await expect(shown(anna, title)).toBeVisible();
  await ruedi.call(changeMembership, { groupId, userId: resident.id, action: 'remove' });
  await expect(shown(anna, 'For members only')).toBeVisible();
  await expect(anna.getByText('You were removed from this group.')).toBeVisible();
});

test.describe('a club with one owner', () => {
  let ruedi, anna, groupId;

  test.beforeEach(async ({ village }) => {
    [ruedi, anna] = [await village.resident('Ruedi'), await village.resident('Anna')];
    groupId = (await foundGroup(ruedi)).id;
  });

  test('shows a request under Members, and leads from its posts to those for members', async ({
    phoneOf,
  }) => {
    const internal = { authorGroupId: groupId, visibility: 'groupInternal', groupIds: [groupId] };
    const { title } = await publish(ruedi, internal);
    await anna.call(changeMembership, { groupId, action: 'join' });
    const page = await phoneOf(ruedi, { at: `/group/${groupId}?tab=members` });
    await expect(control(page, 'Invite members')).toBeVisible();
    for (const label of ['Requests to join, 1 new', 'Approve', 'Back']) await tap(page, label);
    await tap(page, 'Posts', 'tab');
    await tap(page, 'Posts for members are in the forum');
    await expect(shown(page, title)).toBeVisible();
  });

  test('is handed over before that owner leaves', async ({ phoneOf }) => {
    await admit(ruedi, groupId, anna);
    const page = await phoneOf(ruedi, { at: `/group/${groupId}?tab=portrait` });
    await tap(page, 'Leave group');
    await answer(page, 'Choose someone');
    for (const label of ['Manage Anna Muster', 'Make an owner']) await tap(page, label);
    await expect(shown(page, 'Make Anna Muster an owner?')).toBeVisible();
    await answer(page, 'Make an owner');
    await expect(shown(page, 'Owner')).toHaveCount(2);
    for (const label of ['Back', 'Leave group']) await tap(page, label);
    await answer(page, 'Leave group');
    await expect(control(page, 'Anna Muster')).toContainText('Contact person');
  });

  test('asks its heir for a new contact person when that account is deleted', async ({
    phoneOf,
  }) => {
    await admit(ruedi, groupId, anna, 'admin');
    await ruedi.call(deleteAccount, {});
    const page = await phoneOf(anna, { at: `/group/${groupId}?tab=portrait` });
    await expect(shown(page, 'Former member')).toBeVisible();
    await tap(page, 'Choose someone');
    await tap(page, 'Anna Muster', 'radio');
    await tap(page, 'Back');
    await expect(control(page, 'Anna Muster')).toContainText('Contact person');
    await expect(control(page, 'Choose someone')).toBeHidden();
  });

  test('tells its members whom to ask when there is no heir', async ({ phoneOf }) => {
    await admit(ruedi, groupId, anna, 'editor');
    await ruedi.call(deleteAccount, {});
    const page = await phoneOf(anna, { at: `/group/${groupId}` });
    await expect(shown(page, /Would you take it on\? Ask /)).toBeVisible();
    await expect(control(page, 'Post as the group')).toBeHidden();
  });
});

test('an admin learns why the website’s page is empty, and opens it', async ({
  village,
  phoneOf,
}) => {
  const ruedi = await village.resident('Ruedi');
  const { id } = await foundGroup(ruedi);
  const page = await phoneOf(ruedi, { at: `/group/${id}/website` });
  await tap(page, 'Show the addresses');
  await expect(shown(page, 'The page shows only the posts that you mark')).toBeVisible();
  const [newTab] = await Promise.all([
    page.context().waitForEvent('page'),
    tap(page, 'Open the page'),
  ]);
  await expect(shown(newTab, 'Nothing new at the moment.')).toBeVisible();
});
