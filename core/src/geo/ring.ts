/** Returns the element at `index` of a closed `ring`. The index wraps in both directions. */
export function getRingElement<Element>(ring: readonly Element[], index: number): Element {
  const element = ring.at(index % ring.length);
  if (element === undefined) throw new RangeError('ring must not be empty');
  return element;
}
