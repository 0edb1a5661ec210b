import { z } from 'zod';
import { defineSetting } from '../../../shared/storage';
import { COMMON_UNIT_IDS } from './commonUnits';
import { CATEGORY_IDS, type CategoryId, type PairSide, type Unit, type UnitPair } from './unit';
import { UNITS_BY_CATEGORY } from './unitTable';

const selectionSchema = z.object({
  categoryId: z.enum(CATEGORY_IDS),
  /** The source and target that were last chosen in each category. */
  unitIdsByCategory: z.partialRecord(z.enum(CATEGORY_IDS), z.array(z.string())),
});

type UnitSelection = z.infer<typeof selectionSchema>;

export const selectionSetting = defineSetting('converter.selection', selectionSchema, {
  categoryId: 'length',
  unitIdsByCategory: {},
});

function findUnits(categoryId: CategoryId, unitIds: string[]): Unit[] {
  return unitIds.flatMap(id => UNITS_BY_CATEGORY[categoryId].filter(unit => unit.id === id));
}

export function getUnitPair({ categoryId, unitIdsByCategory }: UnitSelection): UnitPair {
  const chosenUnits = findUnits(categoryId, unitIdsByCategory[categoryId] ?? []);
  const [source, target] =
    chosenUnits.length === 2 ? chosenUnits : findUnits(categoryId, COMMON_UNIT_IDS[categoryId]);
  return { categoryId, source, target };
}

export function listOtherUnits({ categoryId, source, target }: UnitPair): Unit[] {
  const commonUnits = findUnits(categoryId, COMMON_UNIT_IDS[categoryId]);
  return commonUnits.filter(unit => unit !== source && unit !== target);
}

function setUnitPair(selection: UnitSelection, pair: UnitPair): UnitSelection {
  const { categoryId, source, target } = pair;
  return {
    categoryId,
    unitIdsByCategory: { ...selection.unitIdsByCategory, [categoryId]: [source.id, target.id] },
  };
}

export function swapUnits(selection: UnitSelection): UnitSelection {
  const pair = getUnitPair(selection);
  return setUnitPair(selection, { ...pair, source: pair.target, target: pair.source });
}

/** Switches to the category of `unit`. Choosing the unit of the other side swaps the two. */
export function selectUnit(
  selection: UnitSelection,
  side: PairSide,
  { categoryId, unit }: { categoryId: CategoryId; unit: Unit },
): UnitSelection {
  const categorySelection = { ...selection, categoryId };
  const pair = { ...getUnitPair(categorySelection), [side]: unit };
  return pair.source === pair.target ? swapUnits(categorySelection) : setUnitPair(selection, pair);
}
