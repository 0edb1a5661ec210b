export { copyDocument, copyScan, UnsavedScanError, type InsertRows } from './model/copyDocument';
export { getDisplayName, getDocumentFormat, type StoredDocument } from './model/document';
export {
  DOCUMENTS_RESOURCE,
  useCollectionTotals,
  useDeleteDocuments,
  useDocument,
  useDocuments,
  useRenameDocument,
  useSavePdfPosition,
} from './model/documentQueries';
export {
  deleteDocuments,
  DOCUMENT_ORDERS,
  listDocuments,
  saveDocument,
  type DocumentFilter,
} from './model/documentRepository';
export { importDocument, importPhoto, THUMBNAIL_OPTIONS } from './model/importDocument';
export { writeNamedCopies } from './model/writeNamedCopies';
