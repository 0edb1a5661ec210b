import fc from 'fast-check';
import {
  computeProgress,
  findContentsIndex,
  findLinkTarget,
  locateProgress,
} from './outlinePositions';

const outline = {
  sections: [100, 0, 600, 300, 0].map((sizeBytes, index) => ({
    path: `${index}.xhtml`,
    sizeBytes,
  })),
  contents: [
    { sectionIndex: null, fragment: '' },
    { sectionIndex: 2, fragment: 'first' },
    { sectionIndex: 2, fragment: 'second' },
  ],
};

it('weights progress by the sizes of the sections', () => {
  expect(computeProgress(outline, 2, 0.5)).toBe(0.4);
});

it('locates the position that has a given progress', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1000 }), permille => {
      const { sectionIndex, fraction } = locateProgress(outline, permille / 1000);
      expect(computeProgress(outline, sectionIndex, fraction)).toBeCloseTo(permille / 1000, 9);
    }),
    { seed: 1 },
  );
});

it('locates the end in the last section that has content', () => {
  expect(locateProgress(outline, 1)).toEqual({ sectionIndex: 3, fraction: 1 });
});

it.each([
  [0, '', -1],
  [2, '', 1],
  [2, 'second', 2],
  [3, '', 2],
])('maps section %i at fragment "%s" to contents index %i', (sectionIndex, fragment, expected) => {
  expect(findContentsIndex(outline, sectionIndex, fragment)).toBe(expected);
});

it.each([
  ['#note', { sectionIndex: 2, fragment: 'note' }],
  ['3.xhtml#', { sectionIndex: 3, fragment: '' }],
  ['missing.xhtml#note', null],
])('resolves the link %s', (href, expected) => {
  expect(findLinkTarget(outline, 2, href)).toEqual(expected);
});
