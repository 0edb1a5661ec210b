export { DocumentListScreen } from './ui/DocumentListScreen';
export { DocumentViewerScreen } from './ui/DocumentViewerScreen';
export { ImageGridScreen } from './ui/ImageGridScreen';
export { ImageViewerScreen } from './ui/ImageViewerScreen';
export type { GetExtraActions } from './ui/useDocumentActions';
