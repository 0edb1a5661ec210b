export default {
  importing: 'Importing',
  savedTo: 'Saved to {{destination}}',
  failureTitle_one: '{{count}} file was not imported',
  failureTitle_other: '{{count}} files were not imported',
  moreFailures: 'and {{count}} more',
  duplicate: 'It is already here.',
  tooLarge: 'It is too large.',
  damagedImage: 'It is damaged, or not an image.',
  unreadable: 'It could not be read.',
};
