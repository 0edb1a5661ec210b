export { DocumentListScreen } from './ui/DocumentListScreen';
export { DocumentViewerScreen } from './ui/DocumentViewerScreen';
export type { GetExtraActions } from './ui/useDocumentActions';
