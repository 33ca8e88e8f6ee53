import { readReason } from '@/lib/i18n/reportReason';

test.each([
  ['Spam oder Betrug\nZwei\nZeilen', { topic: 'Spam ou arnaque', details: 'Zwei\nZeilen' }],
  ['Private details', { topic: 'Données privées', details: '' }],
  ['No known topic\nat all', { details: 'No known topic\nat all' }],
])('a French moderator reads %j', (reason, expected) => {
  expect(readReason(reason, 'fr')).toEqual(expected);
});
