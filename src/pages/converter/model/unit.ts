import type { Decimal } from 'decimal.js';
import type en from '../locales/en';

export const CATEGORY_IDS = [
  'length',
  'mass',
  'temperature',
  'volume',
  'area',
  'speed',
  'time',
  'data',
  'energy',
  'power',
  'pressure',
  'angle',
  'fuel',
] as const;

export type CategoryId = (typeof CATEGORY_IDS)[number];

type ExtractUnitId<Key> = Key extends `unit.${infer Id}` ? Id : never;

/** Derived from the messages, so that a unit without a name fails to compile. */
export type UnitId = ExtractUnitId<keyof typeof en>;

/** A value is `(value + offset) × factor` base units, or `factor ÷ value` if `isReciprocal`. */
export interface Unit {
  id: UnitId;
  symbol: string;
  factor: Decimal.Value;
  offset: Decimal.Value;
  isReciprocal: boolean;
}

export interface UnitPair {
  categoryId: CategoryId;
  source: Unit;
  target: Unit;
}

export type PairSide = 'source' | 'target';

export function defineUnit(
  id: UnitId,
  symbol: string,
  factor: Decimal.Value,
  options?: Partial<Pick<Unit, 'offset' | 'isReciprocal'>>,
): Unit {
  return { id, symbol, factor, offset: 0, isReciprocal: false, ...options };
}
