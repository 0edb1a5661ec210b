export default {
  keepReading: 'Keep reading',
  unread: 'new',
  finished: 'read',
  percent: '{{percent}}%',
  justAdded: 'Just added',
  showAll: 'Show all',
  actionsFor: 'Actions for {{name}}',
  deleteTitle: 'Delete “{{name}}”?',
  deleteMessage: 'Its bookmarks and your place in it go too. The file you imported is not touched.',
};
