// All titles, authors, sites and text are fictional.
const MAP_PARAGRAPHS = [
  'The first charts were lists. A pilot wrote down each headland in the order he met it, with the hours of sailing between, and the depth at which the lead came up with sand.<sup><a href="#note">1</a></sup>',
  'Nobody thought to draw them. The coast was a line that one followed, and a line needs no picture. It was only when ships began to leave the land behind, and to meet it again days later, that the space between the headlands came to matter at all.',
  'The harbour master at Eastmere kept such a list in a tin box under his stairs. He lent it to no one, but for the price of a supper he would read it aloud, slowly, while the young skippers moved their lips and tried to keep up.',
  'One of them, a woman who carried salt and roofing slate, had no memory for words. She laid out the headlands on the table with crusts of bread, <em>near</em> for an hour and <em>far</em> for a day, and in the morning she asked to buy the tablecloth.',
  'It hangs in the town hall now. The stains have faded to the colour of weak tea, and visitors walk past it on their way to the ship models, but every bay is where it should be.',
];
const MAP_NOTE =
  '<aside id="note">1. The lead was hollowed and filled with tallow, so that it brought up a little of the sea bed.</aside>';
const MAP_CHAPTER_TITLES = [
  'Lines in the Sand',
  'The Tin Box',
  'Dead Reckoning',
  'The Crossing',
  'North at the Top',
  'Measuring a Mountain',
  'Blank Spaces',
  'The Folded Sheet',
];

export const HISTORY_OF_MAPS = {
  title: 'A History of Maps',
  author: 'Edith Marlowe',
  css: 'p { font-size: 11px; color: #000 } .number { font-size: 0.7em; text-transform: uppercase }',
  chapters: MAP_CHAPTER_TITLES.map((title, index) => ({
    title,
    body: `<p class="number">Chapter ${index + 1}</p><h1>${title}</h1><p>${MAP_PARAGRAPHS.join('</p>\n<p>')}</p>${MAP_NOTE}`,
  })),
};

export const SAMPLE_PAGES = [
  {
    title: 'Why sourdough rises slowly in winter',
    url: 'https://kitchen.example/sourdough',
    author: 'Tomas Reyl',
    lead: 'A starter does not die in the cold. It keeps time differently, and the baker has to learn its new clock.',
    paragraphCount: 14,
  },
  {
    title: 'A beginner’s guide to the January sky',
    url: 'https://stars.example/january',
    author: 'Ines Halloran',
    lead: 'Start with the three stars of the belt, and let them point you to everything else worth seeing before bed.',
    paragraphCount: 30,
  },
  {
    title: 'The night train is back',
    url: 'https://railways.example/night-train',
    author: 'Noor Castellan',
    lead: 'You fall asleep among warehouses and wake beside a lake. Nobody has yet found a better way to spend eight hours.',
    paragraphCount: 22,
  },
];

export function buildSamplePage({
  title,
  url,
  author,
  lead,
  paragraphCount,
}: (typeof SAMPLE_PAGES)[number]): string {
  const paragraphs = Array.from(
    { length: paragraphCount },
    (_value, index) => MAP_PARAGRAPHS[1 + (index % (MAP_PARAGRAPHS.length - 1))],
  );
  return `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>${title}</title>
<meta name="author" content="${author}"><link rel="canonical" href="${url}"></head>
<body><nav><a href="/">Home</a></nav><article><h1>${title}</h1>
<p>${lead} <a href="/more">More on this</a>.</p><p>${paragraphs.join('</p><p>')}</p></article></body></html>`;
}
