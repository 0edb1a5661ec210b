import type { ReadRange } from './zip/zipDirectory';

// pdf-lib parses the whole file in memory on the JavaScript thread.
const MAX_PARSED_BYTES = 5_000_000;
// Office software fills in the title with a file name or a placeholder.
const GENERATED_TITLE = /^untitled|^microsoft \w+ - |\.[a-z]{3,4}$/i;

interface PdfDetails {
  title: string | null;
  author: string | null;
  pageCount: number;
  isEncrypted: boolean;
}

/** Returns null for a file that is too large to parse, or that pdf-lib cannot parse. */
export async function readPdfDetails(
  readRange: ReadRange,
  fileSizeBytes: number,
): Promise<PdfDetails | null> {
  if (fileSizeBytes > MAX_PARSED_BYTES) return null;
  const { PDFDocument } = await import('@cantoo/pdf-lib');
  const bytes = await readRange(0, fileSizeBytes);
  try {
    const pdf = await PDFDocument.load(bytes, { ignoreEncryption: true, updateMetadata: false });
    const { isEncrypted } = pdf;
    const title = isEncrypted ? '' : pdf.getTitle()?.trim();
    const author = isEncrypted ? '' : pdf.getAuthor()?.trim();
    return {
      title: title && !GENERATED_TITLE.test(title) ? title : null,
      author: author || null,
      pageCount: pdf.getPageCount(),
      isEncrypted,
    };
  } catch {
    // The phone's PDF engine reads more files than pdf-lib does, and reports damage itself.
    return null;
  }
}
