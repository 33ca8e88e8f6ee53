import { liveDevicesOf } from '@/functions/src/notifications/pushTokens';
import { RELEASE_1_1 } from '../../../support/fixtures';

const { migrated, takenAt } = RELEASE_1_1;

test('a person has each phone that they had registered', () => {
  expect(liveDevicesOf(migrated['users/anna'], takenAt)).toEqual([
    { token: 'android-of-anna', platform: 'android' },
    { token: 'ios-of-anna', platform: 'ios' },
  ]);
  expect(migrated['users/ruedi']).not.toHaveProperty('pushDevices');
});
