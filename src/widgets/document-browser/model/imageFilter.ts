import type { DocumentFilter } from '../../../entities/document';

/** The grid and the viewer show the same images in the same order. */
export const IMAGE_FILTER: DocumentFilter = {
  collection: 'images',
  order: 'newest',
  searchText: '',
};
