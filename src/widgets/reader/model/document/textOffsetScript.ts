/**
 * Converts between text offsets and screen positions inside the web view. An offset counts the
 * characters of `content`, with 1 for each image. Stored positions depend on this definition.
 */
export const TEXT_OFFSET_SCRIPT = String.raw`
const EXCERPT_LENGTH = 120;
const MIN_VISIBLE_HEIGHT_PX = 12;
const BLOCK_SELECTOR = 'p, div, li, td, th, dd, dt, pre, h1, h2, h3, h4, h5, h6, figcaption';

const content = document.getElementById('holdall-content');
const runs = [];
let totalLength = 0;
const walker = document.createTreeWalker(content, NodeFilter.SHOW_TEXT | NodeFilter.SHOW_ELEMENT);
while (walker.nextNode()) {
  const node = walker.currentNode;
  const text = node.nodeName === 'IMG' ? '\ufffc' : node.nodeValue;
  if (!text) continue;
  runs.push({ node, text, offset: totalLength, lastOffset: totalLength + text.trimEnd().length - 1 });
  totalLength += text.length;
}

let visibleRuns = [];

function updateVisibleRuns() {
  visibleRuns = runs.filter(({ node, text }) => {
    const element = node.nodeName === 'IMG' ? node : node.parentElement;
    return text.trim() !== '' && element.getClientRects().length > 0;
  });
}

function findFirstIndex(low, high, isMatch) {
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isMatch(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

// Collapsed white space has no position.
function skipWhitespace(run, offset) {
  return offset + run.text.slice(offset - run.offset).search(/\S/);
}

function measureCharacter(run, offset) {
  if (run.node.nodeName === 'IMG') return run.node.getBoundingClientRect();
  const index = skipWhitespace(run, offset) - run.offset;
  const range = document.createRange();
  range.setStart(run.node, index);
  range.setEnd(run.node, index + 1);
  // A line's first character can also report an empty rectangle at the end of the line above.
  return Array.from(range.getClientRects()).pop() || range.getBoundingClientRect();
}

function findOffsetBelow(y) {
  const isBelow = (run, offset) => measureCharacter(run, offset).bottom > y + MIN_VISIBLE_HEIGHT_PX;
  const runIndex = findFirstIndex(0, visibleRuns.length, index =>
    isBelow(visibleRuns[index], visibleRuns[index].lastOffset));
  const run = visibleRuns[runIndex];
  if (!run) return totalLength;
  return skipWhitespace(run, findFirstIndex(run.offset, run.lastOffset, offset => isBelow(run, offset)));
}

function buildExcerpt(offset) {
  let excerpt = '';
  let previousBlock = null;
  for (const run of runs) {
    if (run.offset + run.text.length <= offset) continue;
    const block = run.node.parentElement.closest(BLOCK_SELECTOR);
    excerpt += (block === previousBlock ? '' : ' ') + run.text.slice(Math.max(0, offset - run.offset));
    excerpt = excerpt.replace(/[\s\ufffc]+/g, ' ').trimStart();
    if (excerpt.length > EXCERPT_LENGTH) {
      return Array.from(excerpt).slice(0, EXCERPT_LENGTH).join('').replace(/ \S{0,20}$/, '') + '\u2026';
    }
    previousBlock = block;
  }
  return excerpt.trim();
}
`;
