import { decodeMarkup, findDeclaredCharset } from '../../../entities/reading-markup';
import { FileTooLargeError } from '../../../shared/storage';
import { ArticleError } from './articleErrors';
import { MAX_TAG_COUNT } from './articleLimits';
import { parseMhtml, type MimePart } from './parseMhtml';

const SIGNATURE_SEARCH_LENGTH = 4096;
const HTML_EXTENSION = /\.x?html?$/i;
const HTML_SIGNATURE = /<(!doctype html|html|head|body)[\s>]/i;
const EMBEDDED_IMAGE = /(<img\s[^<>]*?\bsrc=["']?)(data:image\/[\w+.-]+;base64,[\w+/=\r\n]+)/gi;

export interface SavedPage {
  html: string;
  charset: string;
  /** The address from which the page was saved, or empty. */
  url: string;
  /** Maps an image address to a function that returns the image as a data URI. */
  imageLoaders: Map<string, () => string>;
}

function createImageLoaders(parts: MimePart[]): SavedPage['imageLoaders'] {
  const imageLoaders: SavedPage['imageLoaders'] = new Map();
  for (const part of parts.filter(({ mediaType }) => mediaType.startsWith('image/'))) {
    const loadImage = (): string => `data:${part.mediaType};base64,${part.getBase64Body()}`;
    imageLoaders.set(part.location, loadImage).set(part.contentIdUrl, loadImage);
  }
  return imageLoaders;
}

/** Decodes an HTML or MHTML file. Chrome on Android can save one without an extension. */
export function readSavedPage(fileName: string, bytes: Uint8Array): SavedPage {
  const parts = parseMhtml(bytes) ?? [];
  const pagePart = parts.find(({ mediaType }) => mediaType.includes('html'));
  const markupBytes = pagePart?.decodeBody() ?? bytes;
  const charset = pagePart?.charset?.toLowerCase() ?? findDeclaredCharset(markupBytes);
  const markup = decodeMarkup(markupBytes, charset);

  const prefix = markup.slice(0, SIGNATURE_SEARCH_LENGTH);
  const isHtml =
    pagePart !== undefined || HTML_EXTENSION.test(fileName) || HTML_SIGNATURE.test(prefix);
  if (!isHtml || prefix.includes('\0')) {
    throw new ArticleError('unsupported', `fileName "${fileName}" is neither HTML nor MHTML`);
  }

  if (markup.split('<', MAX_TAG_COUNT + 1).length > MAX_TAG_COUNT) {
    throw new FileTooLargeError(`markup has at least ${MAX_TAG_COUNT} tags`);
  }

  // Embedded images are most of a single-file page, so they bypass the parsers.
  const imageLoaders = createImageLoaders(parts);
  const html = markup.replace(EMBEDDED_IMAGE, (_match, tagStart: string, dataUri: string) => {
    const address = `embedded:${imageLoaders.size}`;
    imageLoaders.set(address, () => dataUri);
    return tagStart + address;
  });
  return { html, charset, url: pagePart?.location ?? '', imageLoaders };
}
