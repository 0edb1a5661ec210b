import type { STANDARD_LABELS } from '../contact';

/** The TYPE parameter of each standard label. The first match wins, so WORK,FAX is a fax. */
export const LABEL_TYPES: { label: (typeof STANDARD_LABELS)[number]; type: string }[] = [
  { label: 'fax', type: 'FAX' },
  { label: 'pager', type: 'PAGER' },
  { label: 'mobile', type: 'CELL' },
  { label: 'home', type: 'HOME' },
  { label: 'work', type: 'WORK' },
];
