/** The most values that one Firestore query can test with `in` or `array-contains-any`. */
export const MAX_ALTERNATIVES = 30;

export function chunksOf<Item>(items: Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}
