import { z } from 'zod';
import { defineSetting } from '../../../shared/storage';

const backupSummarySchema = z.object({ createdAt: z.number(), includesProtectedData: z.boolean() });

export type BackupSummary = z.infer<typeof backupSummarySchema>;

/** The latest backup that was shared, saved or restored. */
export const lastBackupSetting = defineSetting(
  'app.lastBackup',
  backupSummarySchema.nullable(),
  null,
);
