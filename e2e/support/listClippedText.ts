/** Runs in the page. Describes each visible text that is truncated or wraps inside a word. */
export function listClippedText() {
  // Glyphs can be slightly taller than their line.
  const TOLERANCE_PX = 4;

  function isTruncated(element: Element) {
    return (
      getComputedStyle(element).overflow !== 'visible' &&
      (element.scrollWidth > element.clientWidth ||
        element.scrollHeight > element.clientHeight + TOLERANCE_PX)
    );
  }

  function listWrappedWords(node: Node) {
    return [...(node.nodeValue ?? '').matchAll(/[\p{L}\p{N}]+/gu)]
      .filter(match => {
        const range = document.createRange();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        return range.getClientRects().length > 1;
      })
      .map(([word]) => word);
  }

  const lines = new Set<string>();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    if (!element?.checkVisibility({ opacityProperty: true })) continue;
    if (isTruncated(element)) lines.add(`truncated: ${element.textContent}`);
    else for (const word of listWrappedWords(node)) lines.add(`wrapped inside a word: ${word}`);
  }
  return [...lines];
}
