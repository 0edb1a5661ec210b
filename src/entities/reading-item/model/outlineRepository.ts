import { z } from 'zod';
import type { SqlExecutor } from '../../../shared/database';
import type { ReadingOutline } from './readingItem';

const outlineSchema: z.ZodType<ReadingOutline> = z.object({
  language: z.string(),
  isRightToLeft: z.boolean(),
  sections: z.array(z.object({ path: z.string(), sizeBytes: z.number() })).min(1),
  contents: z.array(
    z.object({
      title: z.string(),
      depth: z.number(),
      sectionIndex: z.number().nullable(),
      fragment: z.string(),
    }),
  ),
});

export function insertOutline(
  database: SqlExecutor,
  itemId: string,
  outline: ReadingOutline,
): Promise<void> {
  return database.execute('INSERT INTO reading_outlines (item_id, outline_json) VALUES (?, ?)', [
    itemId,
    JSON.stringify(outline),
  ]);
}

export async function findOutline(
  database: SqlExecutor,
  itemId: string,
): Promise<ReadingOutline | null> {
  const row = await database.queryFirst<{ outlineJson: string }>(
    'SELECT outline_json AS outlineJson FROM reading_outlines WHERE item_id = ?',
    [itemId],
  );
  return row && outlineSchema.parse(JSON.parse(row.outlineJson));
}
