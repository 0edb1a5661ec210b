import { readFile } from 'node:fs/promises';
import { parse } from 'node:path';
import { extractArticle } from '../../src/pages/articles/model/extractArticle';
import { parseMhtml } from '../../src/pages/articles/model/parseMhtml';
import { readSavedPage } from '../../src/pages/articles/model/readSavedPage';

export const EXTENSIONS = ['.html', '.htm', '.xhtml', '.mhtml', '.mht'];

export async function inspectFile(path: string): Promise<unknown> {
  const bytes = await readFile(path);
  const page = readSavedPage(parse(path).base, bytes);
  const { html, contents, ...details } = await extractArticle(page, parse(path).name);
  return {
    ...details,
    charset: page.charset,
    contentsCount: contents.length,
    imageCount: html.split('<img').length - 1,
    mimePartCount: parseMhtml(bytes)?.length,
  };
}
