import { listSource } from '@/lib/api/sources';

test('a list for no audience at all answers that it is empty', async () => {
  const order = { field: 'sortKey', direction: 'asc', of: (row) => row.sortKey };
  const source = listSource({ collection: 'groups', audiences: [], order });
  const rows = await new Promise((onPage) => source.listen(undefined, { onPage }));
  expect(rows).toEqual([]);
});
