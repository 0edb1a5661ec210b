import { ALLOWED_CSS_PROPERTIES } from './allowlists';

// Without parentheses, quotes and backslashes, a value cannot name a URL.
const PLAIN_VALUE = /^[\w\s.%-]+$/;
// Without "<" and "@", a selector can neither close the style element nor start an import.
const PLAIN_SELECTOR = /^[\p{L}\d\s_.#,:>+~*()[\]="'^$|-]+$/u;
// Any other font size would ignore the reader's text size.
const RELATIVE_FONT_SIZE = /^([\d.]+(em|rem|%)|smaller|larger)$/;
const COMMENT = /\/\*[^]*?(?:\*\/|$)/g;

function sanitizeDeclaration(declaration: string): string[] {
  const [property, value = ''] = declaration
    .toLowerCase()
    .replace('!important', '')
    .split(':')
    .map(part => part.trim());
  const valuePattern = property === 'font-size' ? RELATIVE_FONT_SIZE : PLAIN_VALUE;
  return ALLOWED_CSS_PROPERTIES.has(property) && valuePattern.test(value)
    ? [`${property}:${value}`]
    : [];
}

/** Returns the allowed declarations of a rule's body or a `style` attribute. */
export function sanitizeDeclarations(declarations: string): string {
  return declarations.split(';').flatMap(sanitizeDeclaration).join(';');
}

/** Returns the top-level rules of `css` with their allowed declarations. At-rules are removed. */
export function sanitizeCss(css: string): string {
  const rules: string[] = [];
  let depth = 0;
  let selector = '';
  let text = '';
  for (const token of css.replace(COMMENT, '').split(/([{}])/)) {
    if (token === '{') {
      // Statements such as @charset end with a semicolon, and precede the selector.
      if (depth === 0) selector = text.slice(text.lastIndexOf(';') + 1).trim();
      depth++;
    } else if (token === '}') {
      const declarations = depth === 1 ? sanitizeDeclarations(text) : '';
      if (declarations && PLAIN_SELECTOR.test(selector)) rules.push(`${selector}{${declarations}}`);
      depth = Math.max(0, depth - 1);
    } else {
      text = token;
    }
  }
  return rules.join('\n');
}
