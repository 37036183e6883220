/** Runs in the page. Lists clipped text, words broken across lines, raw values, and unlabelled or small controls. */
export function findLayoutProblems(): string[] {
  const minTouchSize = 44;
  const rawValuePattern =
    /\b[a-z]{3,}[A-Za-z]*\.[a-z]+[A-Z]\w*|\{\{|\bundefined\b|\bnull\b|\bNaN\b|\[object|\d{4}-\d\d-\d\d/;
  const problems = new Set<string>();
  const isExposed = (element: Element): boolean => element.checkVisibility() && !element.closest('[aria-hidden=true]');

  function isInHorizontalScroller(element: Element | null): boolean {
    return (
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) || isInHorizontalScroller(element.parentElement))
    );
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const text = node.textContent ?? '';
    if (!node.parentElement || !isExposed(node.parentElement)) continue;
    if (rawValuePattern.test(text)) problems.add(`raw value: ${text}`);

    for (const word of text.matchAll(/[\p{L}\d]+/gu)) {
      const range = new Range();
      // The first letter is skipped: after a soft hyphen, its range includes the hyphen on the line above.
      range.setStart(node, word.index + Math.min(1, word[0].length - 1));
      range.setEnd(node, word.index + word[0].length);
      const rects = [...range.getClientRects()].filter((rect) => rect.width > 0);
      if (new Set(rects.map((rect) => Math.round(rect.top))).size > 1) problems.add(`broken word: ${word[0]}`);
      if (rects.some((rect) => rect.left < 0 || rect.right > innerWidth) && !isInHorizontalScroller(node.parentElement))
        problems.add(`clipped text: ${text}`);
    }
  }

  for (const control of document.querySelectorAll('button, [role=radio], [role=checkbox], [role=tab], [role=switch]')) {
    if (!isExposed(control)) continue;
    const name = control.getAttribute('aria-label') ?? control.textContent;
    // A control nested in text gets its touch area from the focusable element around it.
    const target = control.parentElement?.hasAttribute('dir')
      ? (control.parentElement.closest('[tabindex]') ?? control)
      : control;
    const { width, height } = target.getBoundingClientRect();
    if (!/[\p{L}\d]/u.test(name)) problems.add('unlabelled control');
    if (Math.round(Math.min(width, height)) < minTouchSize) problems.add(`small control: ${name}`);
  }
  return [...problems];
}
