import { CardError } from './vcardErrors';
import { MAX_PROPERTY_COUNT } from './vcardLimits';

const MAX_HEADER_LENGTH = 2_000;
// The optional group, the name, and the parameters, in which a quoted colon is not the separator.
const HEADER = /^(?:([\w.-]+)\.)?([\w-]+)((?:;(?:"[^"]*"|[^:";])*)*):/;
const QUOTED_PRINTABLE_PARAMETER = /[;=]QUOTED-PRINTABLE\b/i;
const BASE64_PARAMETER = /[;=]BASE64\b|;ENCODING=B\b/i;

/** One property of a card, unfolded but not decoded. */
export interface ContentLine {
  /** Upper case, like `name`. Empty if the line has no group. */
  group: string;
  name: string;
  /** Starts with a semicolon, or is empty. */
  parameterText: string;
  encoding: 'quotedPrintable' | 'base64' | 'none';
  rawValue: string;
}

function getEncoding(parameterText: string): ContentLine['encoding'] {
  if (QUOTED_PRINTABLE_PARAMETER.test(parameterText)) return 'quotedPrintable';
  return BASE64_PARAMETER.test(parameterText) ? 'base64' : 'none';
}

function parseContentLine(line: string): ContentLine | null {
  const match = HEADER.exec(line.slice(0, MAX_HEADER_LENGTH));
  if (!match) return null;
  const [header, group = '', name, parameterText] = match;
  return {
    group: group.toUpperCase(),
    name: name.toUpperCase(),
    parameterText,
    encoding: getEncoding(parameterText),
    rawValue: line.slice(header.length),
  };
}

/** Some exporters neither fold base64 nor escape the line breaks of a note. */
function appendUnfoldedLine(contentLine: ContentLine | undefined, line: string): void {
  if (contentLine?.encoding !== 'base64' && contentLine?.name !== 'NOTE') {
    throw new CardError('malformed');
  }
  contentLine.rawValue += `\n${line}`;
}

/** `cardText` is the text between BEGIN:VCARD and END:VCARD. */
export function readContentLines(cardText: string): ContentLine[] {
  const contentLines: ContentLine[] = [];
  let followsSoftLineBreak = false;
  // Some iPhone exports end each line with CR CR LF.
  for (const line of cardText.split(/\r{0,2}\n|\r/)) {
    const previousLine = contentLines.at(-1);
    if (previousLine && followsSoftLineBreak) {
      previousLine.rawValue += `\n${line}`;
    } else if (previousLine && /^[ \t]/.test(line)) {
      previousLine.rawValue += line.slice(1);
    } else if (line.trim() !== '') {
      const contentLine = parseContentLine(line);
      if (contentLine) contentLines.push(contentLine);
      else appendUnfoldedLine(previousLine, line);
    }
    if (contentLines.length > MAX_PROPERTY_COUNT) throw new CardError('tooLong');
    followsSoftLineBreak =
      contentLines.at(-1)?.encoding === 'quotedPrintable' && line.trimEnd().endsWith('=');
  }
  return contentLines;
}
