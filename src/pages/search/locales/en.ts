export default {
  title: 'Search',
  searchEverything: 'Search Holdall',
  hint: 'Find a tool, a note, a contact, a file, a book or a song.',
  tools: 'Tools',
  showMore: 'Show more',
  showMoreOf: 'Show more from {{tool}}',
};
