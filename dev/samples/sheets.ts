// All people, businesses and addresses are fictional.
import {
  A4,
  BOLD,
  CENTERED,
  drawRect,
  drawText,
  MONOSPACE,
  RIGHT_ALIGNED,
  SERIF,
  type Sheet,
} from './sheetMarkup';

const CARD = { width: 85.6, height: 53.98 };
const WHITE_FILL = 'fill="#fff"';
const BLUE_INK = '#2747b0';

function drawSignature(x: number, y: number): string {
  return `<path d="M${x} ${y}c5-13 9-11 5-2s-3 5 2-1 3 4 7 0 2 3 6-1 4-9 3-2 3 4 7 1 6 1 13-2"
    fill="none" stroke="${BLUE_INK}" stroke-width="0.5" stroke-linecap="round"/>`;
}

function drawBarcode(x: number, y: number): string {
  return Array.from({ length: 36 }, (_, index) =>
    drawRect(x + index * 1.4, y, 0.3 + ((index * index) % 7) * 0.18, 9, '#222'),
  ).join('');
}

const CLAUSES = {
  '1. Rent': `The tenant pays 940 pounds on the first day of each month by bank
transfer. The rent includes water, but not gas or electricity.`,
  '2. Deposit': `A deposit of five weeks is held in a protected scheme. It is returned
within ten days of the end of the tenancy, less any agreed costs.`,
  '3. Repairs': `The owner keeps the roof, heating and plumbing in good order. The
tenant reports faults promptly and allows access at a fair hour.`,
  '4. Notice': `Either side may end this agreement with two full months of written
notice. Each keeps a signed copy, and any change is made in writing.`,
};

export const AGREEMENT: Sheet = {
  ...A4,
  elements: [
    drawText(24, 38, 12, 'Tenancy agreement', SERIF, BOLD),
    drawText(24, 52, 5.6, '14 Alder Row, Flat 2\nStarting 1 February 2027', SERIF),
    ...Object.entries(CLAUSES).flatMap(([title, body], index) => [
      drawText(24, 82 + index * 36, 6, title, SERIF, BOLD),
      drawText(24, 91 + index * 36, 5.6, body, SERIF),
    ]),
    drawText(24, 250, 5.6, 'Signed ____________________ Date ______________', SERIF),
    drawSignature(46, 248),
  ],
};

export const INVOICE: Sheet = {
  ...A4,
  elements: [
    drawText(22, 34, 9, 'Fernhill Plumbing', BOLD, 'fill="#17665c"'),
    drawText(22, 43, 4.4, '3 Kiln Yard, Eastmere'),
    drawText(188, 34, 7, 'INVOICE', RIGHT_ALIGNED),
    drawText(188, 43, 4.4, 'Number 2041\n6 January 2027', RIGHT_ALIGNED),
    drawText(22, 70, 4.8, 'Bill to', BOLD),
    drawText(22, 77, 4.8, 'Robin Sample\n14 Alder Row, Flat 2'),
    drawRect(22, 100, 166, 11, '#17665c'),
    drawText(26, 107.2, 4.8, 'Description', BOLD, WHITE_FILL),
    drawText(184, 107.2, 4.8, 'Amount', BOLD, WHITE_FILL, RIGHT_ALIGNED),
    ...[
      ['Annual boiler service', '85.00'],
      ['Kitchen mixer tap', '64.50'],
      ['Radiator valves, two', '31.00'],
      ['Labour, two hours', '96.00'],
      ['Tax at 20%', '55.30'],
    ].flatMap(([description, amount], index) => [
      drawText(26, 120 + index * 13, 4.8, description),
      drawText(184, 120 + index * 13, 4.8, amount, RIGHT_ALIGNED),
      drawRect(22, 124.5 + index * 13, 166, 0.3, '#999'),
    ]),
    drawText(184, 192, 6.5, 'Total £331.80', BOLD, RIGHT_ALIGNED),
    `<g transform="rotate(-12 55 210)" fill="${BLUE_INK}">
      <rect x="36" y="201" width="38" height="17" rx="2" fill="none" stroke="${BLUE_INK}"/>
      ${drawText(55, 213.5, 11, 'PAID', BOLD, CENTERED)}</g>`,
    drawText(
      22,
      262,
      4.2,
      'Payment is due within 14 days.\nAll parts are guaranteed for one year.',
    ),
  ],
};

const LETTER_BODY = `Dear Robin,

We are pleased to offer you plot 27, beside the old orchard, from the
first of March. It has a shed, a water butt and three raised beds.

Please collect your gate key from the office on any Saturday morning.
The spring seed exchange takes place on the meadow shown below.`;

export const LETTER: Sheet = {
  ...A4,
  elements: [
    drawText(105, 32, 8.5, 'Eastmere Allotment Society', SERIF, BOLD, CENTERED),
    drawRect(24, 38, 162, 0.5, '#8a2b2b'),
    drawText(186, 50, 5.2, '4 January 2027', SERIF, RIGHT_ALIGNED),
    drawText(24, 66, 5.6, LETTER_BODY, SERIF),
    `<linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#5b9bd8"/><stop offset="0.7" stop-color="#e3edf2"/></linearGradient>`,
    drawRect(40, 128, 130, 80, 'url(#sky)'),
    `<circle cx="145" cy="147" r="8" fill="#f8d66d"/>
    <path d="M40 180q30-24 65-6t65-6v40H40z" fill="#7fa65a"/>
    <path d="M40 196q45-18 80-6t50-2v20H40z" fill="#4c7a3d"/>
    <path d="M67 172h3v20h-3z" fill="#5a3d26"/><circle cx="68.5" cy="166" r="11" fill="#2f5d34"/>`,
    drawText(24, 228, 5.6, 'Yours sincerely,\n\n\nAlex Example, Secretary', SERIF),
    drawSignature(26, 243),
  ],
};

const RECEIPT_ROWS = [
  ['Sourdough loaf', '3.40'],
  ['Whole milk 2L', '1.85'],
  ['Eggs, dozen', '3.10'],
  ['Apples 1kg', '2.30'],
  ['Cheddar 350g', '4.25'],
  ['Ground coffee', '5.60'],
  ['Olive oil', '6.95'],
  ['Tomatoes', '1.75'],
  ['', ''],
  ['TOTAL', '29.20'],
  ['CASH', '30.00'],
  ['CHANGE', '0.80'],
];

export const RECEIPT: Sheet = {
  width: 80,
  height: 170,
  elements: [
    drawText(40, 18, 6, 'CORNER GROCER', MONOSPACE, BOLD, CENTERED),
    drawText(40, 26, 3.4, '8 Market Lane, Eastmere\n07/01/2027 17:42', MONOSPACE, CENTERED),
    ...RECEIPT_ROWS.flatMap(([description, amount], index) => [
      drawText(7, 47 + index * 6.5, 3.8, description, MONOSPACE),
      drawText(73, 47 + index * 6.5, 3.8, amount, MONOSPACE, RIGHT_ALIGNED),
    ]),
    drawRect(7, 38, 66, 0.25, '#444'),
    drawRect(7, 97.5, 66, 0.25, '#444'),
    drawBarcode(15, 131),
    drawText(40, 152, 3.4, 'Thank you, call again', MONOSPACE, CENTERED),
  ],
};

export const CARD_FRONT: Sheet = {
  ...CARD,
  elements: [
    drawRect(0, 0, CARD.width, CARD.height, '#a9dbe6'),
    drawRect(0, 0, CARD.width, 13, '#1f6fa8'),
    drawText(5, 8.6, 4.6, 'EASTMERE ROWING CLUB', BOLD, WHITE_FILL),
    drawRect(5, 18, 22, 28, '#f2c14e'),
    '<g fill="#7a4b2a"><circle cx="16" cy="29" r="5.5"/><path d="M7 46a9 10 0 0 1 18 0z"/></g>',
    drawText(32, 23, 4.8, 'Robin Sample', BOLD),
    drawText(32, 30, 3.2, 'Member 000 123\nValid until December 2027'),
    drawText(32, 45, 3.6, 'SPECIMEN', BOLD, 'fill="#c0392b"'),
  ],
};

export const CARD_BACK: Sheet = {
  ...CARD,
  elements: [
    drawRect(0, 0, CARD.width, CARD.height, '#a9dbe6'),
    drawText(6, 10, 3.6, 'Membership card', BOLD, 'fill="#1f6fa8"'),
    drawText(
      6,
      16.5,
      2.9,
      'Show this card at the boathouse.\nIf found, please return it to 1 Weir Walk.',
    ),
    drawRect(14, 26, 57.6, 14, '#fff'),
    drawBarcode(18, 28.5),
    drawText(42.8, 48, 2.9, 'SPECIMEN: NOT AN IDENTITY DOCUMENT', BOLD, CENTERED, 'fill="#c0392b"'),
  ],
};
