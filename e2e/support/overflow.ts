/** Runs in the page. Names what sticks out sideways, and each amount that is cut off. */
export function findOverflow() {
  const SLACK = 1;
  const AMOUNT = /^[-+−≈→\s]*[€$¥]?[\d.,\s]+[€$¥]?$/;
  const found = new Set<string>();
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);

  function scrollsSideways(element: Element | null): boolean {
    if (!element) {
      return false;
    }
    const { overflowX, overflowY } = getComputedStyle(element);
    return (
      (overflowX === 'auto' && overflowY === 'hidden') ||
      scrollsSideways(element.parentElement)
    );
  }

  function check(element: Element, box: DOMRect, name: string) {
    const isShown = element.checkVisibility({
      visibilityProperty: true,
      opacityProperty: true,
    });
    const isOutside = box.left < -SLACK || box.right > innerWidth + SLACK;
    if (isShown && isOutside && !scrollsSideways(element)) {
      found.add(`Outside the screen: ${name}`);
    }
  }

  while (texts.nextNode()) {
    const text = texts.currentNode.textContent;
    const element = texts.currentNode.parentElement;
    if (getComputedStyle(element).textOverflow !== 'ellipsis') {
      const range = new Range();
      range.selectNode(texts.currentNode);
      check(element, range.getBoundingClientRect(), text);
    } else if (AMOUNT.test(text) && element.scrollWidth > element.clientWidth) {
      found.add(`Cut off: ${text}`);
    }
  }
  for (const control of document.querySelectorAll('[aria-label]')) {
    check(control, control.getBoundingClientRect(), control.ariaLabel);
  }
  return [...found];
}
