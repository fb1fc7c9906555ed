/** Returns the leading `items` whose JSON fits in `maxLength`, and always at least the first. */
export function takeByJsonLength<Item>(items: readonly Item[], maxLength: number): Item[] {
  const takenItems: Item[] = [];
  let totalLength = 0;
  for (const item of items) {
    totalLength += JSON.stringify(item).length;
    if (totalLength > maxLength && takenItems.length > 0) break;
    takenItems.push(item);
  }
  return takenItems;
}
