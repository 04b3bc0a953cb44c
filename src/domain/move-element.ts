/** Returns `elements` itself when either index is out of range. */
export function moveElement<Element>(
  elements: Element[],
  fromIndex: number,
  toIndex: number,
): Element[] {
  const movedElement = elements[fromIndex];
  if (movedElement === undefined || elements[toIndex] === undefined) return elements;
  const otherElements = elements.filter((_, index) => index !== fromIndex);
  return [...otherElements.slice(0, toIndex), movedElement, ...otherElements.slice(toIndex)];
}
