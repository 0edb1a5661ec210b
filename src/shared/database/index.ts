export * from './database';
export * from './fullTextSearch';
export * from './migrate';
export * from './querySearchPage';
export * from './rowDump';
export { InvalidRowPageError, readRowPages, rowPageSchema, type RowPage } from './rowPages';
export { listTables, type TableSchema } from './tableSchema';
