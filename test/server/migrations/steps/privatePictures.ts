import { RELEASE_1_1 } from '../../../support/fixtures';

const { migrated } = RELEASE_1_1;

test('the pictures of a post that was marked for the website stay private', () => {
  expect(migrated['posts/dorffest']).toMatchObject({ onWebsite: true, hasPrivatePictures: true });
  expect(migrated['posts/schnupperprobe']).not.toHaveProperty('hasPrivatePictures');
});
