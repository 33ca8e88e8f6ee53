import { CAKE, GRILL, publishFestival, take } from '../support/shifts';
import { chooseDate, chooseType, openMoreOptions } from './support/composer';
import { card, control, expect, fill, shown, tap, test } from './support/test';

test('an organiser asks for helpers, and a neighbour finds the shift under Help', async ({
  village,
  phoneOf,
}) => {
  const people = [await village.resident('Ruedi'), await village.resident('Anna')];
  const [ruedi, anna] = await Promise.all(people.map((person) => phoneOf(person)));

  await tap(ruedi, 'New post');
  await chooseType(ruedi, 'Event');
  await chooseDate(ruedi);
  await fill(ruedi, 'Title', 'Festival');
  await fill(ruedi, 'Place', 'The square');
  await openMoreOptions(ruedi);
  await expect(control(ruedi, 'Add a shift')).toBeHidden();
  await tap(ruedi, 'Ask for helpers');
  await tap(ruedi, 'Add a shift');
  await fill(ruedi, 'Task', 'Grill');
  await fill(ruedi, 'People needed', 'one');
  await ruedi.getByLabel('From: time').fill('18:00');
  await tap(ruedi, 'Publish');
  await expect(shown(ruedi, 'Enter a whole number from 1 to 100.')).toBeVisible();
  await fill(ruedi, 'People needed', '1');
  await ruedi.getByLabel('Until: time').fill('17:00');
  await expect(shown(ruedi, 'The end cannot be before the start.')).toBeVisible();
  await ruedi.getByLabel('Until: time').fill('20:00');
  await tap(ruedi, 'Publish');
  await tap(ruedi, 'Festival', 'link');
  await expect(control(ruedi, 'Grill', 'group')).toContainText('1 more needed');

  await tap(anna, 'Help', 'tab');
  await tap(anna, 'Seeking help', 'radio');
  await tap(anna, '1 helper wanted');
  await tap(anna, 'Sign up');
  await expect(shown(anna, 'You have signed up')).toBeVisible();
  await expect(control(ruedi, 'Grill', 'group')).toContainText(/Anna Muster.*Complete/);

  await tap(anna, 'Back');
  await expect(card(anna, 'Festival')).toBeHidden();
  await tap(anna, 'Events', 'tab');
  await tap(anna, 'My agenda', 'tab');
  await expect(control(anna, 'Grill · Festival')).toContainText('18:00–20:00');
});

test('removing a shift that someone took asks first, and the others keep their helpers', async ({
  village,
  phoneOf,
}) => {
  const [host, anna] = [await village.resident('Ruedi'), await village.resident('Anna')];
  const post = await publishFestival(host, [GRILL, CAKE]);
  for (const shift of [GRILL, CAKE]) await take(anna, post, shift);
  const ruedi = await phoneOf(host);

  await tap(ruedi, 'Festival', 'link');
  await tap(control(ruedi, 'Cake', 'group'), 'Join the waitlist');
  await tap(ruedi, 'Post options');
  await tap(ruedi, 'Edit');
  await openMoreOptions(ruedi);
  await tap(control(ruedi, 'Shift', 'group'), 'Remove');
  await tap(ruedi, 'Remove it');
  await expect(control(ruedi, 'What to bring', 'textbox')).toHaveValue('Cake');
  await tap(ruedi, 'Save');

  await expect(control(ruedi, 'Cake', 'group')).toContainText(
    /Anna Muster.*Waitlist.*Ruedi Muster/,
  );
  await expect(control(ruedi, 'Grill', 'group')).toBeHidden();
});

test('shifts come before things to bring, filled or not, and a name opens its profile', async ({
  village,
  phoneOf,
}) => {
  const [host, anna] = [await village.resident('Ruedi'), await village.resident('Anna')];
  await take(anna, await publishFestival(host, [GRILL, CAKE]), GRILL);
  const ruedi = await phoneOf(host);
  const rows = ruedi.getByRole('group', { name: /Grill|Cake/ });

  await tap(ruedi, 'Festival', 'link');
  await tap(ruedi, 'Sign up');
  await expect(shown(ruedi, '2 of 2 found')).toBeVisible();
  await expect(rows).toHaveText([/Grill/, /Cake/]);
  await tap(ruedi, 'Anna Muster', 'link');
  await expect(control(ruedi, 'Message')).toBeVisible();
});

test('a shift that overlaps one at another event asks first, also on a new phone', async ({
  village,
  phoneOf,
}) => {
  const [host, anna] = [await village.resident('Ruedi'), await village.resident('Anna')];
  await take(anna, await publishFestival(host, [GRILL], { title: 'Market' }), GRILL);
  await publishFestival(host, [GRILL]);
  const page = await phoneOf(anna);

  await tap(page, 'Festival', 'link');
  await tap(control(page, 'Grill', 'group'), 'Sign up');
  await expect(shown(page, /At that time you already have: .*Market/)).toBeVisible();
});
