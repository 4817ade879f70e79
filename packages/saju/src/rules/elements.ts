import { ELEMENTS, type Element } from '../types';

export function elementAfter(element: Element, steps: number): Element {
  return ELEMENTS[(ELEMENTS.indexOf(element) + steps) % 5];
}

/** Along the generating cycle: 0 the same, 1 `from` feeds `to`, 2 controls it, 3 is controlled, 4 is fed. */
export function elementSteps(from: Element, to: Element): number {
  return (ELEMENTS.indexOf(to) - ELEMENTS.indexOf(from) + 5) % 5;
}

/** The element that this one feeds: wood gives fire. */
export function generates(element: Element): Element {
  return elementAfter(element, 1);
}

/** The element that this one controls: wood gives earth. */
export function controls(element: Element): Element {
  return elementAfter(element, 2);
}

export function controlledBy(element: Element): Element {
  return elementAfter(element, 3);
}
