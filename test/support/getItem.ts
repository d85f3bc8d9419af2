/** Throws instead of returning undefined, so that a fixture from a bundled table has a definite type. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`index is ${index}, expected less than ${items.length}`);
  return item;
}
