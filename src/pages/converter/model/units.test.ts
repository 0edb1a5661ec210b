import fc from 'fast-check';
import en from '../locales/en';
import { COMMON_UNIT_IDS } from './commonUnits';
import { convertValue } from './convertValue';
import { expandExponent } from './inputText';
import { searchUnits } from './searchUnits';
import { CATEGORY_IDS } from './unit';
import { getUnitPair, selectionSetting, selectUnit } from './unitSelection';
import { UNITS_BY_CATEGORY } from './unitTable';

function findUnit(unitId) {
  return CATEGORY_IDS.flatMap(categoryId =>
    UNITS_BY_CATEGORY[categoryId].map(unit => ({ categoryId, unit })),
  ).find(({ unit }) => unit.id === unitId);
}

function convertText(text, sourceId, targetId) {
  const { categoryId, unit: source } = findUnit(sourceId);
  const conversion = convertValue(text, { categoryId, source, target: findUnit(targetId).unit });
  return conversion.failure ?? conversion.decimalText;
}

function listPairIds(selection) {
  const { source, target } = getUnitPair(selection);
  return [source.id, target.id];
}

it.each([
  ['1', 'inch', '2.54', 'centimeter'],
  ['26.2', 'mile', '42.1648128', 'kilometer'],
  ['1', 'stone', '6.35029318', 'kilogram'],
  ['1', 'troyOunce', '31.1034768', 'gram'],
  ['1', 'celsius', '33.8', 'fahrenheit'],
  ['-40', 'celsius', '-40', 'fahrenheit'],
  ['32', 'fahrenheit', '0', 'celsius'],
  ['-459.67', 'fahrenheit', '0', 'kelvin'],
  ['1', 'usGallon', '231', 'cubicInch'],
  ['1', 'usCup', '48', 'usTeaspoon'],
  ['1', 'imperialPint', '568.26125', 'milliliter'],
  ['1', 'acre', '4046.8564224', 'squareMeter'],
  ['1', 'knot', '1.852', 'kilometerPerHour'],
  ['60', 'milePerHour', '88', 'footPerSecond'],
  ['1', 'year', '365.2425', 'day'],
  ['1', 'kibibyte', '1.024', 'kilobyte'],
  ['1', 'pebibyte', '1125899906842624', 'byte'],
  ['100', 'megabit', '12.5', 'megabyte'],
  ['1', 'kilowattHour', '3412.141633', 'britishThermalUnit'],
  ['1', 'electronvolt', '1.602176634E-19', 'joule'],
  ['1', 'horsepower', '745.6998716', 'watt'],
  ['1', 'metricHorsepower', '735.49875', 'watt'],
  ['1', 'poundPerSquareInch', '6894.757293', 'pascal'],
  ['760', 'torr', '1', 'atmosphere'],
  ['180', 'degree', '3.141592654', 'radian'],
  ['30', 'milePerUsGallon', '7.840486111', 'literPer100Kilometers'],
  ['5', 'literPer100Kilometers', '20', 'kilometerPerLiter'],
])('converts %s %s to %s %s', (text, sourceId, expected, targetId) => {
  expect(convertText(text, sourceId, targetId)).toBe(expected);
});

it.each([
  ['-273.16', 'celsius', 'kelvin', 'belowAbsoluteZero'],
  ['0', 'literPer100Kilometers', 'milePerUsGallon', 'notPositive'],
])('refuses %s %s', (text, sourceId, targetId, expected) => {
  expect(convertText(text, sourceId, targetId)).toBe(expected);
});

it.each(CATEGORY_IDS)('returns the typed value after a round trip in %s', categoryId => {
  const unit = fc.constantFrom(...UNITS_BY_CATEGORY[categoryId]);
  const decimalText = fc.stringMatching(/^(0|[1-9]\d{0,8})\.\d{0,5}[1-9]$/);
  const property = fc.property(decimalText, unit, unit, (text, source, target) => {
    const { value } = convertValue(text, { categoryId, source, target });
    const reversePair = { categoryId, source: target, target: source };
    expect(convertValue(value, reversePair).decimalText).toBe(text);
  });
  fc.assert(property, { seed: 7, numRuns: 40 });
});

it.each(CATEGORY_IDS)('lists only units of %s as its common units', categoryId => {
  const unitIds = UNITS_BY_CATEGORY[categoryId].map(unit => unit.id);
  expect(unitIds).toEqual(expect.arrayContaining(COMMON_UNIT_IDS[categoryId]));
});

it.each([
  ['m', 'meter'],
  ['kilometers', 'kilometer'],
  ['m2', 'squareMeter'],
  ['US pint', 'usPint'],
])('finds %j first as %s', (searchText, expectedId) => {
  const [{ unit }] = searchUnits(searchText, 'length', ({ id }) => en[`unit.${id}`]);
  expect(unit.id).toBe(expectedId);
});

it('swaps the units when the unit of the other side is chosen', () => {
  const selection = selectUnit(selectionSetting.defaultValue, 'source', findUnit('kilometer'));
  expect(listPairIds(selection)).toEqual(['kilometer', 'mile']);
});

it('remembers the pair of each category', () => {
  const lengthSelection = selectUnit(selectionSetting.defaultValue, 'source', findUnit('inch'));
  const massSelection = selectUnit(lengthSelection, 'source', findUnit('stone'));
  expect(listPairIds({ ...massSelection, categoryId: 'length' })).toEqual(['inch', 'kilometer']);
});

it('refuses to expand a huge exponent', () => {
  expect(expandExponent('1E999999999')).toBeNull();
});
