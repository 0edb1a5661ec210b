export default {
  title: 'Files',
  empty: 'Keep your scans and documents here.',
  editPages: 'Edit pages',
};
