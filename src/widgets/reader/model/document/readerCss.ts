import { radii, sizes, spacing } from '../../../../shared/theme/tokens';

const RETURN_BUTTON_CLEARANCE = sizes.touchTarget + spacing.xxl;

/** A book's sanitised CSS follows it, and overrides all but the `!important` declarations. */
export const READER_CSS = `
html {
  font-size: var(--text-size) !important;
  background: var(--background);
  color: var(--text);
  scrollbar-color: var(--decoration) transparent;
  scrollbar-width: thin;
  overflow-anchor: none;
  -webkit-text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}
html, body { display: block !important; margin: 0 !important; padding: 0 !important; }
html:not(.holdall-ready) body { visibility: hidden; }
body {
  font-family: var(--text-family);
  font-size: 1rem !important;
  line-height: 1.6;
  overflow-wrap: break-word;
}
#holdall-page {
  box-sizing: border-box;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  min-height: 100vh;
  max-width: 40rem;
  margin: 0 auto;
  padding: ${spacing.lg}px ${spacing.xl}px calc(${RETURN_BUTTON_CLEARANCE}px * var(--control-scale));
}
#holdall-content { display: block; overflow: hidden; }
h1, h2, h3, h4, h5, h6 { margin: 1.2em 0 0.6em; font-size: 1em; line-height: 1.25; }
:lang(ko) { word-break: keep-all; }
/* At a large text size, a full-sized heading would break inside its words. */
h1 { margin-top: 0; font-size: clamp(1em, 12vw, 1.6em); }
h2 { font-size: clamp(1em, 11vw, 1.35em); }
h3 { font-size: clamp(1em, 10vw, 1.15em); }
p { margin: 0 0 0.9em; -webkit-hyphens: auto; hyphens: auto; }
[data-href] { text-decoration: underline; text-decoration-color: var(--decoration); text-underline-offset: 0.15em; cursor: pointer; }
sup, sub { line-height: 0; }
/* Enlarges a footnote mark's touch target without moving the text. */
sup > [data-href], [data-href] > sup { position: relative; margin: -14px -10px; padding: 14px 10px; }
img { max-width: 100%; max-height: 90vh; object-fit: contain; background: var(--image-background); }
figure { margin: 1em 0; text-align: center; }
figcaption, caption, aside { font-size: 0.85em; }
aside { margin: 1.5em 0; }
blockquote { margin: 1em 1.2em; }
ul, ol { padding-inline-start: 1.6em; }
dd { margin-inline-start: 1.2em; }
hr { margin: 1.5em 30%; border: 0; border-top: ${sizes.border}px dashed var(--decoration); }
pre, code, kbd, samp, tt { font-family: var(--mono-family); font-size: 0.8rem; }
pre { padding: ${spacing.md}px; border-radius: ${radii.control}px; background: var(--fill); white-space: pre-wrap; }
table { display: block; margin: 1em 0; overflow-x: auto; border-collapse: collapse; }
td, th { padding: 0.2em 0.5em; vertical-align: top; }
th, caption { text-align: start; }
math { max-width: 100%; padding: 2px 0; overflow: auto hidden; }
.holdall-target { border-radius: ${radii.thumbnail}px; background: var(--strong-fill); box-shadow: 0 0 0 ${spacing.xs}px var(--strong-fill); }
.holdall-caption { margin-bottom: 0.6em; font: 0.7rem/1.4 var(--mono-family); color: var(--secondary-text); }
button[data-event] {
  display: block;
  width: 100%;
  min-height: ${sizes.button}px;
  border: 0;
  background: none;
  color: inherit;
  font: 600 max(15px, 0.7rem) var(--mono-family);
  cursor: pointer;
}
button[data-event]:active { opacity: 0.6; }
button[data-event='previous'] { text-decoration: underline; }
button[data-event='next'] {
  width: calc(100% - ${sizes.shadowOffset}px);
  margin: ${spacing.xxl}px auto 0 0;
  border: ${sizes.border}px solid;
  border-radius: ${radii.control}px;
  box-shadow: ${sizes.shadowOffset}px ${sizes.shadowOffset}px 0;
}
`;

/** Books indent their paragraphs, where articles space them. */
export const BOOK_CSS = 'p { margin: 0; } p + p { text-indent: 1.4em; }';
