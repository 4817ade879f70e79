import type { Page } from '@playwright/test';

// A browser has no text size setting like a phone's, so these do to a page what React Native does to a screen.

const scripts = new Map<string, string>();

/** react-native-web always reports a `fontScale` of 1. This lets `scaleText` set it, for layouts that ask. */
export async function allowTextScale(page: Page) {
  await page.route(/\/index[^/]*\.(js|bundle)/, async (route) => {
    const url = new URL(route.request().url());
    if (!scripts.has(url.pathname)) {
      const script = await (await fetch(url)).text();
      scripts.set(url.pathname, script.replace(/fontScale: ?1\b/g, 'fontScale:window.textScale??1'));
    }
    await route.fulfill({ contentType: 'text/javascript', body: scripts.get(url.pathname) });
  });
}

/** Scales each text up to the limit in its props, which only React's tree knows. A scale of 1 undoes it. */
export function scaleText(page: Page, textScale: number) {
  return page.evaluate(async (textScale) => {
    Object.assign(window, { textScale });
    window.visualViewport!.dispatchEvent(new Event('resize'));
    document.adoptedStyleSheets = [];
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    if (textScale === 1) return;

    function limitOf(element: Element) {
      let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      for (; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return textScale;
    }

    const texts = document.querySelectorAll<HTMLElement>(
      '[dir=auto], [dir=auto] *, h1, h2, h3, input, textarea',
    );
    const rules = Array.from(texts, (text, index) => {
      const { fontSize, lineHeight } = getComputedStyle(text);
      const scaled = (length: string) => `calc(${length} * ${Math.min(textScale, limitOf(text))}) !important`;
      text.dataset.scaled = String(index);
      return `[data-scaled="${index}"] { font-size: ${scaled(fontSize)}; line-height: ${scaled(lineHeight)} }`;
    });
    document.adoptedStyleSheets = [await new CSSStyleSheet().replace(rules.join(''))];
  }, textScale);
}
