import { TEXT_OFFSET_SCRIPT } from './textOffsetScript';

/**
 * The only script that runs in the web view; `readerMessages.ts` defines its protocol. It is a
 * string because Hermes cannot return a function's source.
 */
export const READER_SCRIPT = `(() => {
${TEXT_OFFSET_SCRIPT}
const REPORT_INTERVAL_MS = 200;
const LINE_MARGIN_PX = 4;
const TARGET_MARGIN_PX = 12;

const root = document.documentElement;
const page = document.getElementById('holdall-page');
const contentsFragments = JSON.parse(page.dataset.fragments);

// Only the user's scrolling moves the anchor, so that repeated reflows never make it drift.
let anchorOffset = null;
let anchorScrollY = 0;
let layoutWidth = root.clientWidth;
let reportTimeout = null;

function postEvent(event) {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

function getScrollRange() {
  return Math.max(0, page.offsetHeight - innerHeight);
}

function getScrollFraction() {
  const distance = scrollY - page.offsetTop;
  return distance >= getScrollRange() - 2 ? 1 : Math.max(0, distance / getScrollRange());
}

function findReachedFragment() {
  const isReached = id => {
    const element = document.getElementById(id);
    return element !== null && element.getBoundingClientRect().top < innerHeight / 4;
  };
  return contentsFragments.filter(isReached).pop() || '';
}

function setAnchor(offset) {
  anchorOffset = offset;
  anchorScrollY = scrollY;
  postEvent({
    type: 'viewport',
    textOffset: offset,
    endOffset: Math.max(offset + 1, findOffsetBelow(innerHeight)),
    fraction: getScrollFraction(),
    fragment: findReachedFragment(),
    excerpt: buildExcerpt(offset),
  });
}

function reportScroll() {
  reportTimeout = null;
  if (anchorOffset !== null && Math.abs(scrollY - anchorScrollY) > 1) setAnchor(findOffsetBelow(0));
}

function showOffset(requestedOffset) {
  const run = visibleRuns.find(({ lastOffset }) => lastOffset >= requestedOffset);
  if (!run) return showFraction(1);
  const offset = skipWhitespace(run, Math.max(run.offset, requestedOffset));
  const isStart = run === visibleRuns[0] && offset === skipWhitespace(run, run.offset);
  scrollTo(0, isStart ? page.offsetTop : scrollY + measureCharacter(run, offset).top - LINE_MARGIN_PX);
  setAnchor(offset);
}

function showFraction(fraction) {
  scrollTo(0, page.offsetTop + fraction * getScrollRange());
  setAnchor(findOffsetBelow(0));
}

// Books hide footnotes that they expect a reader to show as pop-ups.
function revealElement(element) {
  for (let ancestor = element; content.contains(ancestor); ancestor = ancestor.parentElement) {
    if (getComputedStyle(ancestor).display === 'none') ancestor.style.display = 'block';
  }
  updateVisibleRuns();
}

function showFragment(fragment) {
  const element = document.getElementById(fragment);
  if (element === null) {
    return anchorOffset === null ? showOffset(0) : postEvent({ type: 'missingFragment' });
  }
  revealElement(element);
  const top = scrollY + element.getBoundingClientRect().top - TARGET_MARGIN_PX;
  scrollTo(0, Math.max(page.offsetTop, top));
  // A note at the end of a section cannot scroll to the top, so it is highlighted.
  content.querySelectorAll('.holdall-target').forEach(note => note.classList.remove('holdall-target'));
  const note = element.closest('aside, li, p');
  if (note) note.classList.add('holdall-target');
  setAnchor(findOffsetBelow(0));
}

function showLocation(location) {
  updateVisibleRuns();
  if (location.fragment) showFragment(location.fragment);
  else if ('fraction' in location) showFraction(location.fraction);
  else showOffset(location.textOffset || 0);
  root.classList.add('holdall-ready');
}

function setStyle(variables) {
  reportScroll();
  for (const [name, value] of Object.entries(variables)) root.style.setProperty(name, value);
  if (anchorOffset !== null) showOffset(anchorOffset);
}

function handleActivation(target) {
  reportScroll();
  const link = target.closest('[data-href]');
  const button = target.closest('[data-event]');
  if (link) postEvent({ type: 'link', href: link.dataset.href });
  else if (button) postEvent({ type: button.dataset.event });
  else if (getSelection().isCollapsed) postEvent({ type: 'tap' });
}

// Android dispatches on document without bubbling, and iOS on window. Capturing receives both.
addEventListener('message', ({ data }) => {
  const command = JSON.parse(data);
  if (command.type === 'setStyle') setStyle(command.variables);
  else showLocation(command.location);
}, true);

addEventListener('scroll', () => {
  if (reportTimeout === null) reportTimeout = setTimeout(reportScroll, REPORT_INTERVAL_MS);
});

addEventListener('resize', () => {
  if (root.clientWidth !== layoutWidth && anchorOffset !== null) showOffset(anchorOffset);
  layoutWidth = root.clientWidth;
});

// iOS sends a click on plain text only if an element below body listens for it.
for (const element of document.body.children) {
  element.addEventListener('click', ({ target }) => handleActivation(target));
}
content.addEventListener('keydown', ({ key, target }) => {
  if (key === 'Enter') handleActivation(target);
});

// Images have their sizes by then.
addEventListener('load', () => postEvent({ type: 'ready' }));
})();`;
