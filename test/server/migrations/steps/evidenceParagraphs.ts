import { evidenceOfPost } from '@/domain/moderation/report';
import { RELEASE_1_1 } from '../../../support/fixtures';

const { stored, migrated } = RELEASE_1_1;

test('the copy of an unchanged post still equals it', () => {
  const path = 'reports/alertReported-1';
  expect(migrated[path].evidence).toEqual(evidenceOfPost(migrated['posts/rohrbruch']));
  expect(migrated[path].evidence).not.toEqual(stored[path].evidence);
});
