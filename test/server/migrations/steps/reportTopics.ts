import { RELEASE_1_1 } from '../../../support/fixtures';

const { migrated } = RELEASE_1_1;

test.each([
  ['demo-2', 'spam', ''],
  ['alertReported-1', 'untrue', 'Our water is clear.'],
  ['addedTo-2', 'privacy', 'È casa mia.'],
  ['upheld-1', 'other', 'La vente de médicaments est interdite.\nMerci de vérifier.'],
  ['freeReason-1', null, 'Die Umfrage ist einseitig.\nSpam oder Betrug'],
])('the report %s has the topic %s', (id, topic, reason) => {
  expect(migrated[`reports/${id}`]).toMatchObject({ topic, reason });
});

test('a reported message is found again', () => {
  expect(migrated['reports/addedTo-1'].evidence.messageId).toBe('drohung-1');
  expect(migrated['reports/addedTo-2'].evidence.messageId).toBe('drohung-2');
});
