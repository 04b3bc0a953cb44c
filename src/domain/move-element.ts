/** Returns `elements` itself when either index is out of range. */
export function moveElement<Element>(
  elements: Element[],
  fromIndex: number,
  toIndex: number,
): Element[] {
  const moved = elements[fromIndex];
  if (moved === undefined || elements[toIndex] === undefined) return elements;
  const others = elements.filter((_, index) => index !== fromIndex);
  return [...others.slice(0, toIndex), moved, ...others.slice(toIndex)];
}
