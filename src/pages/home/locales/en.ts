export default {
  needsLifetime: 'Needs Lifetime',
};
