// This slice holds the HTML parser and the charset tables. Reach it only through `await import()`.
export { decodeBase64, decodePercentEscapes, hasUrlScheme } from './model/encodings';
export { collapseWhitespace, decodeMarkup, findDeclaredCharset } from './model/markupText';
export { parseInSlices } from './model/parseInSlices';
export { sanitizeCss } from './model/sanitizeCss';
export { sanitizeHtml } from './model/sanitizeHtml';
