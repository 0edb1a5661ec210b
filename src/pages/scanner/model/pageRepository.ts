import { z } from 'zod';
import type { SqlExecutor } from '../../../shared/database';
import type { Corners, PageFilter, Rotation } from '../../../shared/imaging/types';
import type { ScanPage } from './scan';

const pointSchema = z.object({ x: z.number(), y: z.number() });
const cornersSchema = z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]).nullable();

type PageRow = Omit<ScanPage, 'corners'> & { cornersJson: string };

export async function listPages(database: SqlExecutor, scanId: string): Promise<ScanPage[]> {
  const rows = await database.query<PageRow>(
    `SELECT id, photo_path AS photoPath, preview_path AS previewPath, width, height,
       corners_json AS cornersJson, rotation, filter
     FROM scan_pages WHERE scan_id = ? ORDER BY position`,
    [scanId],
  );
  return rows.map(({ cornersJson, ...page }) => ({
    ...page,
    corners: cornersSchema.parse(JSON.parse(cornersJson)),
  }));
}

/** Appends `page`. If its id exists, replaces that page's photo and keeps its position. */
export function savePage(database: SqlExecutor, scanId: string, page: ScanPage): Promise<void> {
  return database.execute(
    `INSERT INTO scan_pages (scan_id, position, id, photo_path, preview_path, width, height,
       corners_json, rotation, filter)
     VALUES (?1, (SELECT coalesce(max(position), 0) + 1 FROM scan_pages WHERE scan_id = ?1),
       ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9)
     ON CONFLICT (id) DO UPDATE SET photo_path = ?3, preview_path = ?4, width = ?5, height = ?6,
       corners_json = ?7, rotation = ?8`,
    [
      scanId,
      page.id,
      page.photoPath,
      page.previewPath,
      page.width,
      page.height,
      JSON.stringify(page.corners),
      page.rotation,
      page.filter,
    ],
  );
}

export function setPageCrop(
  database: SqlExecutor,
  pageId: string,
  { corners, rotation }: { corners: Corners; rotation: Rotation },
): Promise<void> {
  return database.execute('UPDATE scan_pages SET corners_json = ?, rotation = ? WHERE id = ?', [
    JSON.stringify(corners),
    rotation,
    pageId,
  ]);
}

export function rotatePage(database: SqlExecutor, pageId: string): Promise<void> {
  return database.execute('UPDATE scan_pages SET rotation = (rotation + 90) % 360 WHERE id = ?', [
    pageId,
  ]);
}

export async function setPagesFilter(
  database: SqlExecutor,
  pages: ScanPage[],
  filter: PageFilter,
): Promise<void> {
  for (const { id } of pages) {
    await database.execute('UPDATE scan_pages SET filter = ? WHERE id = ?', [filter, id]);
  }
}

export async function setPageOrder(database: SqlExecutor, pages: ScanPage[]): Promise<void> {
  for (const [position, { id }] of pages.entries()) {
    await database.execute('UPDATE scan_pages SET position = ? WHERE id = ?', [position, id]);
  }
}

export function deletePage(database: SqlExecutor, pageId: string): Promise<void> {
  return database.execute('DELETE FROM scan_pages WHERE id = ?', [pageId]);
}
