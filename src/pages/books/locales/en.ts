export default {
  title: 'Books',
  empty: 'Add EPUB or PDF books and read them anywhere.',
  search: 'Search titles and authors',
  import: 'Import books',
  bookCount_one: '{{count}} book',
  bookCount_other: '{{count}} books',
  'failure.unsupported': 'It is not an EPUB or a PDF.',
  'failure.damaged': 'It is damaged. Try downloading it again.',
  'failure.drm':
    'It is copy-protected (DRM), so it opens only in the app of the shop or library it came from.',
  'failure.unpacksTooLarge':
    'It unpacks to more than Holdall can open: {{bookSize}} for a book, or {{chapterSize}} for a chapter.',
  'failure.unsafePath': 'It is not safe to open, because it points to files outside the book.',
  'failure.tooLarge': 'It is larger than {{size}}.',
};
