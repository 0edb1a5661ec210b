export default {
  title: 'Articles',
  empty: 'Save a page in your browser, then add it here to read offline.',
  search: 'Search articles',
  import: 'Import articles',
  articleCount_one: '{{count}} article',
  articleCount_other: '{{count}} articles',
  readingTime: '{{minutes}} min',
  'failure.unsupported': 'It is not a saved web page (.html or .mhtml). PDFs go in Books.',
  'failure.noText': 'It has no text. Let the page load fully, then save it again.',
  'failure.tooLarge': 'It is too large or too complex. A page can be up to {{size}}.',
};
