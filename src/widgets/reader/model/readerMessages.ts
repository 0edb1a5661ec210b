import { z } from 'zod';

/** A location in the section that the web view shows. */
export type SectionLocation = { textOffset: number } | { fraction: number } | { fragment: string };

export type ReaderTarget = { sectionIndex: number } & SectionLocation;

/** From the app to `READER_SCRIPT`. */
export type ReaderCommand =
  | { type: 'setStyle'; variables: Record<string, string> }
  | { type: 'showLocation'; location: SectionLocation };

const viewportSchema = z.object({
  type: z.literal('viewport'),
  /** The first visible character, and the one after the last. */
  textOffset: z.int(),
  endOffset: z.int(),
  /** How far the section is scrolled. */
  fraction: z.number().min(0).max(1),
  /** The last of the section's contents fragments that has been reached, or empty. */
  fragment: z.string(),
  excerpt: z.string(),
});

const readerEventSchema = z.discriminatedUnion('type', [
  viewportSchema,
  z.object({ type: z.literal('link'), href: z.string() }),
  z.object({ type: z.enum(['ready', 'tap', 'previous', 'next', 'missingFragment']) }),
]);

export type ViewportEvent = z.infer<typeof viewportSchema>;

/** Parses a message from `READER_SCRIPT`. */
export function parseReaderEvent(text: string): z.infer<typeof readerEventSchema> {
  return readerEventSchema.parse(JSON.parse(text));
}
