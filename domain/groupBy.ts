/** Items whose traits are equal as JSON, in the order in which each trait first appears. */
export function groupBy<Item>(items: Item[], trait: (item: Item) => unknown): Item[][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const name = JSON.stringify(trait(item));
    const group = groups.get(name) ?? [];
    group.push(item);
    groups.set(name, group);
  }
  return [...groups.values()];
}
