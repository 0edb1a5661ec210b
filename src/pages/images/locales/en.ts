export default {
  title: 'Images',
  empty: 'Keep photos here, away from your gallery.',
};
