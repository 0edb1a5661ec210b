import { Parser } from 'htmlparser2';
import escape from 'lodash-es/escape';
import { buildDataUri, encodeUtf8 } from '../../../shared/lib';
import {
  ALLOWED_ATTRIBUTES,
  ALLOWED_TAGS,
  CONTAINER_TAGS,
  DISCARDED_TAGS,
  VOID_TAGS,
} from './allowlists';
import { parseInSlices } from './parseInSlices';
import { sanitizeDeclarations } from './sanitizeCss';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

type Attributes = Partial<Record<string, string>>;

interface SanitizeOptions {
  /** Returns a `data:image/` URI, or null to leave the image out. */
  loadImage: (attributes: Attributes) => Promise<string | null>;
  /** Returns the address that the reader receives when the link is tapped. */
  getLinkTarget: (attributes: Attributes) => string | undefined;
  signal?: AbortSignal;
}

interface SanitizedHtml {
  html: string;
  /** The document's style sheets in order, not yet sanitised. */
  styleSources: ({ href: string } | { css: string })[];
}

interface PendingImage {
  attributes: Attributes;
  dataUri?: string;
}

interface OpenElement {
  name: string;
  attributes: Attributes;
  startIndex: number;
  isDiscarded: boolean;
}

function getOutputTag(name: string): string | null {
  if (CONTAINER_TAGS.has(name)) return 'div';
  return ALLOWED_TAGS.has(name) ? name : null;
}

function serializeAttributes(attributes: Attributes, trustedAttributes: Attributes): string {
  const allowedEntries = Object.entries(attributes).filter(([name]) =>
    ALLOWED_ATTRIBUTES.has(name),
  );
  const outputAttributes: Attributes = {
    id: attributes.name,
    lang: attributes['xml:lang'],
    ...Object.fromEntries(allowedEntries),
    style: attributes.style && sanitizeDeclarations(attributes.style),
    hidden: attributes.hidden === undefined ? undefined : 'hidden',
    ...trustedAttributes,
  };
  return Object.entries(outputAttributes)
    .map(([name, value]) => (value ? ` ${name}="${escape(value)}"` : ''))
    .join('');
}

/** Writes new markup from parser events. No part of the source is copied without escaping. */
class MarkupBuilder {
  readonly parts: (string | PendingImage)[] = [];
  readonly styleSources: SanitizedHtml['styleSources'] = [];
  private readonly openElements: OpenElement[] = [];
  private svgImageSource: string | undefined;
  private styleText = '';

  constructor(
    private readonly source: string,
    private readonly options: SanitizeOptions,
  ) {}

  openElement(name: string, attributes: Attributes, startIndex: number): void {
    const isDiscarded = this.isDiscarding() || DISCARDED_TAGS.has(name);
    this.openElements.push({ name, attributes, startIndex, isDiscarded });
    if (name === 'image') this.svgImageSource ??= attributes['xlink:href'] ?? attributes.href;
    if (isDiscarded) return;

    if (name === 'img') this.parts.push({ attributes });
    if (name === 'link' && attributes.rel?.toLowerCase() === 'stylesheet' && attributes.href) {
      this.styleSources.push({ href: attributes.href });
    }
    const tag = getOutputTag(name);
    if (tag === null) return;
    // A link has no href, because a web view can navigate before the app has refused.
    const target = name === 'a' ? this.options.getLinkTarget(attributes) : undefined;
    const linkAttributes = target ? { 'data-href': target, role: 'link', tabindex: '0' } : {};
    this.parts.push(`<${tag}${serializeAttributes(attributes, linkAttributes)}>`);
  }

  addText(text: string): void {
    if (this.openElements.at(-1)?.name === 'style') this.styleText += text;
    if (!this.isDiscarding()) this.parts.push(escape(text));
  }

  closeElement(endIndex: number): void {
    const element = this.openElements.pop();
    if (element?.name === 'style') {
      this.styleSources.push({ css: this.styleText });
      this.styleText = '';
    }
    if (!element || this.isDiscarding()) return;
    if (element.name === 'svg') this.addSvgImage(element, endIndex);
    const tag = getOutputTag(element.name);
    if (tag !== null && !VOID_TAGS.has(tag)) this.parts.push(`</${tag}>`);
  }

  /** Cover pages wrap a bitmap in SVG. Other drawings become images, which are inert. */
  private addSvgImage({ attributes, startIndex }: OpenElement, endIndex: number): void {
    if (this.svgImageSource === undefined) {
      const markup = this.source.slice(startIndex, endIndex + 1);
      const svg = attributes.xmlns
        ? markup
        : markup.replace(/<svg/i, `<svg xmlns="${SVG_NAMESPACE}"`);
      this.parts.push({ attributes, dataUri: buildDataUri('image/svg+xml', encodeUtf8(svg)) });
    } else {
      this.parts.push({ attributes: { id: attributes.id, src: this.svgImageSource } });
    }
    this.svgImageSource = undefined;
  }

  private isDiscarding(): boolean {
    return this.openElements.at(-1)?.isDiscarded ?? false;
  }
}

async function serializeImage(image: PendingImage, options: SanitizeOptions): Promise<string> {
  const src = image.dataUri ?? (await options.loadImage(image.attributes));
  return src?.startsWith('data:image/')
    ? `<img${serializeAttributes(image.attributes, { src })}>`
    : '';
}

/** Rebuilds HTML or XHTML from the allowlists, as a fragment that can request and run nothing. */
export async function sanitizeHtml(
  source: string,
  options: SanitizeOptions,
): Promise<SanitizedHtml> {
  const builder = new MarkupBuilder(source, options);
  const parser: Parser = new Parser(
    {
      onopentag: (name, attributes) => builder.openElement(name, attributes, parser.startIndex),
      ontext: text => builder.addText(text),
      onclosetag: () => builder.closeElement(parser.endIndex),
    },
    { recognizeSelfClosing: true, recognizeCDATA: true },
  );
  await parseInSlices(parser, source, options.signal);

  const htmlParts: string[] = [];
  for (const part of builder.parts) {
    htmlParts.push(typeof part === 'string' ? part : await serializeImage(part, options));
  }
  return { html: htmlParts.join(''), styleSources: builder.styleSources };
}
