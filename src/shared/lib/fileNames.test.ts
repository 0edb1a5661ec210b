import { buildFileName, deduplicateFileNames } from './fileNames';

describe('buildFileName', () => {
  it('replaces only the slash', () => {
    expect(buildFileName('Gas bill + fee 1/2', '.pdf')).toBe('Gas bill + fee 1-2.pdf');
  });

  it.each(['Счёт за газ', '請求書', 'فاتورة', 'Tax 100% #1 🧾'])('keeps %s', name => {
    expect(buildFileName(name, '.pdf')).toBe(`${name}.pdf`);
  });

  it('cannot name a parent directory', () => {
    expect(buildFileName('../../secret', '')).toBe('_.-..-secret');
  });

  it('truncates a long name between characters', () => {
    expect(buildFileName('書'.repeat(300), '.pdf')).toBe(`${'書'.repeat(66)}.pdf`);
  });
});

describe('deduplicateFileNames', () => {
  it('numbers names that differ only in letter case', () => {
    expect(deduplicateFileNames(['a.pdf', 'A.pdf', 'a.pdf'])).toEqual([
      'a.pdf',
      'A (2).pdf',
      'a (3).pdf',
    ]);
  });
});
