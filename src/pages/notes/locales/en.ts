export default {
  title: 'Notes',
};
