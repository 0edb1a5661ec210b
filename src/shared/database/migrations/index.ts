import settings from './001_settings';
import documents from './002_documents';
import scans from './003_scans';

/** Append only: a migration's position is the schema version that it produces. */
export const MIGRATIONS: string[][] = [settings, documents, scans];
