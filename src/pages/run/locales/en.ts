export default { title: 'Run' };
