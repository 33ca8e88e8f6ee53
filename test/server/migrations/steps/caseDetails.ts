import { RELEASE_1_1 } from '../../../support/fixtures';

const { migrated } = RELEASE_1_1;

test('the case of an alert in force names its group, and comes before a later case', () => {
  const [alert, later] = [migrated['cases/post_rohrbruch'], migrated['cases/user_peter']];
  const group = { id: migrated['posts/rohrbruch'].authorGroupId };
  expect(alert).toMatchObject({ isAlert: true, group, regionId: 'thal', municipalityId: '2422' });
  expect(later).toMatchObject({ isAlert: false, group: null, audiences: ['moderators:2425'] });
  expect(alert.rank).toBeGreaterThan(later.rank);
});

test('a lifted suspension is logged as such', () => {
  expect(migrated['caseLog/restored-6'].step).toBe('restored');
});

test('a person’s decision and comment name no group', () => {
  expect(migrated['decisions/post_rendite']).toMatchObject({ userId: 'peter', groupId: null });
  expect(migrated['comments/schulweg-1']).toMatchObject({ authorGroupId: null, authorGroup: null });
});
