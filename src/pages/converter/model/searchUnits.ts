import { normalizeSearchText, splitSearchTerms } from '../../../shared/lib';
import { CATEGORY_IDS, type CategoryId, type Unit } from './unit';
import { UNITS_BY_CATEGORY } from './unitTable';

export interface UnitMatch {
  categoryId: CategoryId;
  unit: Unit;
}

/** Includes the American spellings of "metre" and "litre". */
function buildSearchText(name: string, symbol: string): string {
  return normalizeSearchText(`${name} ${name.replace(/(met|lit)re/g, '$1er')} ${symbol}`);
}

/**
 * Returns the units of `currentCategoryId` if `searchText` is blank. Otherwise it returns the
 * matches of that category and then of the others, each led by the unit with exactly that symbol.
 */
export function searchUnits(
  searchText: string,
  currentCategoryId: CategoryId,
  getName: (unit: Unit) => string,
): UnitMatch[] {
  const terms = splitSearchTerms(searchText);
  const otherIds = terms.length > 0 ? CATEGORY_IDS.filter(id => id !== currentCategoryId) : [];
  const getRank = (unit: Unit): number =>
    normalizeSearchText(unit.symbol) === terms.join(' ') ? 0 : 1;

  function isMatch(unit: Unit): boolean {
    const unitText = buildSearchText(getName(unit), unit.symbol);
    return terms.every(term => unitText.includes(term));
  }

  return [currentCategoryId, ...otherIds].flatMap(categoryId =>
    UNITS_BY_CATEGORY[categoryId]
      .filter(isMatch)
      .sort((first, second) => getRank(first) - getRank(second))
      .map(unit => ({ categoryId, unit })),
  );
}
