import { datesOf } from '../../../support/series';

test('a date owns what was changed for it alone, and not what was changed from it on', async () => {
  const dates = await datesOf({ id: 'gesamtprobe' });
  const own = dates.flatMap(({ series }) =>
    series.ownFields.map((name) => [series.position, name]),
  );
  expect(own).toEqual([
    [2, 'place'],
    [2, 'body'],
    [9, 'time'],
    [9, 'title'],
  ]);
});
