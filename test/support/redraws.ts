import type { Page } from '@playwright/test';

/** React keeps an element's props on its DOM node, and replaces them whenever it draws that element again. */
function drawnElements(page: Page) {
  return page.locator('#root').evaluateHandle((root) =>
    [...root.querySelectorAll('*')].map((element) => ({
      bubble: element.closest('[data-testid="message"]') as unknown,
      props: Object.entries<unknown>(element).find(([key]) => key.startsWith('__reactProps'))?.[1],
    })),
  );
}

/** How many of a chat's bubbles React draws during an action, and how many elements outside them. */
export async function redrawsDuring(page: Page, action: () => Promise<unknown>) {
  const earlier = await drawnElements(page);
  await action();
  return page.evaluate(
    ([before, after]) => {
      const kept = new Set(before.map(({ props }) => props));
      const bubbles = after.filter(({ props }) => !kept.has(props)).map(({ bubble }) => bubble);
      return {
        bubbles: new Set(bubbles.filter(Boolean)).size,
        otherElements: bubbles.filter((bubble) => !bubble).length,
      };
    },
    [earlier, await drawnElements(page)],
  );
}
