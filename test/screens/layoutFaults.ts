/** Runs in the page. Gives what is wrong with the screen in front, or with the dialog over it. */
export function layoutFaults(keys: string[]) {
  const TARGET = 44;
  const CONTROLS = `a, button, input, textarea, ${['button', 'link', 'tab', 'radio', 'checkbox', 'switch'].map((role) => `[role=${role}]`)}`;
  // Links, addresses and the longest names have to break somewhere.
  const WORDS = /(?<![/@]\S*)[a-z\d]{2,}(?!\S*[/@])|(?<![가-힣])[가-힣]{2,9}(?![가-힣])/gi;
  const front = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const isShown = (element: Element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const faults = new Set<string>();

  /** The room that a text has from side to side. A row that scrolls sideways has no bounds. */
  function roomFor(element: Element | null): { left: number; right: number } {
    if (!element) return { left: 0, right: innerWidth };
    const { overflowX, textOverflow } = getComputedStyle(element);
    if (overflowX === 'auto' || textOverflow === 'ellipsis') return { left: -Infinity, right: Infinity };
    return overflowX === 'visible' ? roomFor(element.parentElement) : element.getBoundingClientRect();
  }

  function check(text: string, box: DOMRect, parent: Element | null) {
    const room = roomFor(parent);
    if (box.left < room.left - 1 || box.right > room.right + 1) faults.add(`Overflows sideways: ${text}`);
    const isRaw = /\{\{|undefined|NaN|\[object/.test(text) || keys.some((key) => text.includes(key));
    const isKorean = document.documentElement.lang === 'en' && /[가-힣]/.test(text.replace('한국어', ''));
    if (isRaw || isKorean) faults.add(`Untranslated: ${text}`);
  }

  for (const control of [...front.querySelectorAll(CONTROLS)].filter(isShown)) {
    const box = control.getBoundingClientRect();
    const name = control.ariaLabel ?? control.textContent;
    check(name, box, control.parentElement);
    if (Math.round(Math.min(box.width, box.height)) < TARGET) {
      faults.add(`Target of ${Math.round(box.width)} by ${Math.round(box.height)}: ${name}`);
    }
  }

  const texts = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    if (!isShown(text.parentElement!)) continue;
    const range = new Range();
    range.selectNode(text);
    check(text.textContent!, range.getBoundingClientRect(), text.parentElement);
    for (const word of text.textContent!.matchAll(WORDS)) {
      range.setStart(text, word.index);
      range.setEnd(text, word.index + word[0].length);
      const lines = new Set(Array.from(range.getClientRects(), ({ top }) => top));
      if (lines.size > 1) faults.add(`Broken across lines: ${word[0]}`);
    }
  }

  const messages = front.querySelector('[role=log]')?.clientHeight;
  if (messages && messages < 0.4 * innerHeight) faults.add(`The messages have only ${messages} points`);
  if (document.documentElement.scrollWidth > innerWidth) faults.add('The page scrolls sideways');
  return [...faults];
}
