import type { Page } from '@playwright/test';
import type { Frame } from './contactSheet';
import type { Scene } from './device';
import { scaleText } from './largeText';

const SMALL = { width: 320, height: 640 };
const LARGE = { width: 430, height: 932 };

/** Tours run in the first of these. */
export const LOOKS = {
  '320-light': { size: SMALL, colorScheme: 'light', textScale: 1 },
  '320-dark': { size: SMALL, colorScheme: 'dark', textScale: 1 },
  '430-dark': { size: LARGE, colorScheme: 'dark', textScale: 1 },
  '430-light': { size: LARGE, colorScheme: 'light', textScale: 1 },
  'large-text': { size: { width: 375, height: 740 }, colorScheme: 'light', textScale: 2 },
} as const;
export type Look = keyof typeof LOOKS;

const MOST_PAGES = 6;

export async function wear(page: Page, look: Look) {
  const { size, colorScheme, textScale } = LOOKS[look];
  await page.setViewportSize(size);
  await page.emulateMedia({ colorScheme });
  await scaleText(page, textScale);
}

/** Scrolls the screen's body to one of its pages. Past the last, it goes back to the top and gives false. */
function turnTo(page: Page, number: number) {
  return page.evaluate((number) => {
    const body = document
      .elementsFromPoint(innerWidth / 2, innerHeight / 2)
      .find((element) => getComputedStyle(element).overflowY === 'auto');
    if (!body) return number === 0;
    const step = body.clientHeight - 30;
    const exists = number === 0 || (number - 1) * step + body.clientHeight < body.scrollHeight - 20;
    body.scrollTop = exists ? number * step : 0;
    return exists;
  }, number);
}

export async function photograph({ page, name, whole, from }: Scene): Promise<Frame[]> {
  await from?.evaluate((element) => element.scrollIntoView());
  if (!whole) return [{ label: name, png: await page.screenshot() }];
  const frames = [];
  for (let number = 0; number < MOST_PAGES && (await turnTo(page, number)); number++) {
    frames.push({ label: number ? `${name} (${number + 1})` : name, png: await page.screenshot() });
  }
  await turnTo(page, 0);
  return frames;
}
