import { readFile } from 'node:fs/promises';
import { readPdfDetails } from '../../src/pages/books/model/readPdfDetails';

export const EXTENSIONS = ['.pdf'];

export async function inspectFile(path: string): Promise<unknown> {
  const bytes = await readFile(path);
  return readPdfDetails(
    async (offset, length) => bytes.subarray(offset, offset + length),
    bytes.length,
  );
}
