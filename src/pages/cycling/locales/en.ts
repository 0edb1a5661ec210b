export default { title: 'Cycle' };
