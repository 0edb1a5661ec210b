import { ExactDecimal, PI } from '../../../shared/numbers';
import { defineUnit, type CategoryId, type Unit } from './unit';

// Every value is exact by definition. The calorie is the thermochemical one, the BTU is the
// International Table's, and the millimetre of mercury is the conventional one.
const INCH_METERS = new ExactDecimal('0.0254');
const FOOT_METERS = INCH_METERS.times(12);
const YARD_METERS = FOOT_METERS.times(3);
const MILE_METERS = YARD_METERS.times(1760);
const NAUTICAL_MILE_METERS = 1852;
const POUND_KILOGRAMS = new ExactDecimal('0.45359237');
const US_GALLON_LITERS = new ExactDecimal('3.785411784');
const IMPERIAL_GALLON_LITERS = new ExactDecimal('4.54609');
const HOUR_SECONDS = 3600;
const DAY_SECONDS = 24 * HOUR_SECONDS;
const GREGORIAN_YEAR_SECONDS = ExactDecimal.mul('365.2425', DAY_SECONDS);
const KILOGRAM_FORCE_NEWTONS = new ExactDecimal('9.80665');
const POUND_FORCE_NEWTONS = POUND_KILOGRAMS.times(KILOGRAM_FORCE_NEWTONS);
const FOOT_POUND_JOULES = POUND_FORCE_NEWTONS.times(FOOT_METERS);
const BTU_JOULES = new ExactDecimal('1055.05585262');
const ATMOSPHERE_PASCALS = new ExactDecimal(101325);
const MERCURY_MILLIMETER_PASCALS = new ExactDecimal('133.322387415');
const DEGREE_ARCSECONDS = new ExactDecimal(3600);
const RADIAN_ARCSECONDS = DEGREE_ARCSECONDS.times(180).div(PI);

export const UNITS_BY_CATEGORY: Record<CategoryId, Unit[]> = {
  // In metres.
  length: [
    defineUnit('nanometer', 'nm', '1e-9'),
    defineUnit('micrometer', 'µm', '1e-6'),
    defineUnit('millimeter', 'mm', '0.001'),
    defineUnit('centimeter', 'cm', '0.01'),
    defineUnit('meter', 'm', 1),
    defineUnit('kilometer', 'km', 1000),
    defineUnit('inch', 'in', INCH_METERS),
    defineUnit('foot', 'ft', FOOT_METERS),
    defineUnit('yard', 'yd', YARD_METERS),
    defineUnit('mile', 'mi', MILE_METERS),
    defineUnit('nauticalMile', 'nmi', NAUTICAL_MILE_METERS),
    defineUnit('astronomicalUnit', 'au', '149597870700'),
    defineUnit('lightYear', 'ly', '9460730472580800'),
  ],
  // In kilograms.
  mass: [
    defineUnit('microgram', 'µg', '1e-9'),
    defineUnit('milligram', 'mg', '1e-6'),
    defineUnit('gram', 'g', '0.001'),
    defineUnit('kilogram', 'kg', 1),
    defineUnit('tonne', 't', 1000),
    defineUnit('ounce', 'oz', POUND_KILOGRAMS.div(16)),
    defineUnit('pound', 'lb', POUND_KILOGRAMS),
    defineUnit('stone', 'st', POUND_KILOGRAMS.times(14)),
    defineUnit('shortTon', 'sh tn', POUND_KILOGRAMS.times(2000)),
    defineUnit('longTon', 'long tn', POUND_KILOGRAMS.times(2240)),
    defineUnit('carat', 'ct', '0.0002'),
    defineUnit('grain', 'gr', POUND_KILOGRAMS.div(7000)),
    defineUnit('troyOunce', 'oz t', POUND_KILOGRAMS.times(480).div(7000)),
  ],
  // In degrees Rankine, in which every factor and offset terminates.
  temperature: [
    defineUnit('celsius', '°C', '1.8', { offset: '273.15' }),
    defineUnit('fahrenheit', '°F', 1, { offset: '459.67' }),
    defineUnit('kelvin', 'K', '1.8'),
    defineUnit('rankine', '°R', 1),
  ],
  // In litres.
  volume: [
    defineUnit('milliliter', 'mL', '0.001'),
    defineUnit('centiliter', 'cL', '0.01'),
    defineUnit('deciliter', 'dL', '0.1'),
    defineUnit('liter', 'L', 1),
    defineUnit('metricTeaspoon', 'tsp', '0.005'),
    defineUnit('metricTablespoon', 'tbsp', '0.015'),
    defineUnit('metricCup', 'c', '0.25'),
    defineUnit('usTeaspoon', 'tsp', US_GALLON_LITERS.div(768)),
    defineUnit('usTablespoon', 'tbsp', US_GALLON_LITERS.div(256)),
    defineUnit('usFluidOunce', 'fl oz', US_GALLON_LITERS.div(128)),
    defineUnit('usCup', 'c', US_GALLON_LITERS.div(16)),
    defineUnit('usPint', 'pt', US_GALLON_LITERS.div(8)),
    defineUnit('usQuart', 'qt', US_GALLON_LITERS.div(4)),
    defineUnit('usGallon', 'gal', US_GALLON_LITERS),
    defineUnit('imperialFluidOunce', 'fl oz', IMPERIAL_GALLON_LITERS.div(160)),
    defineUnit('imperialPint', 'pt', IMPERIAL_GALLON_LITERS.div(8)),
    defineUnit('imperialQuart', 'qt', IMPERIAL_GALLON_LITERS.div(4)),
    defineUnit('imperialGallon', 'gal', IMPERIAL_GALLON_LITERS),
    defineUnit('cubicCentimeter', 'cm³', '0.001'),
    defineUnit('cubicMeter', 'm³', 1000),
    defineUnit('cubicInch', 'in³', INCH_METERS.pow(3).times(1000)),
    defineUnit('cubicFoot', 'ft³', FOOT_METERS.pow(3).times(1000)),
    defineUnit('oilBarrel', 'bbl', US_GALLON_LITERS.times(42)),
  ],
  // In square metres.
  area: [
    defineUnit('squareMillimeter', 'mm²', '1e-6'),
    defineUnit('squareCentimeter', 'cm²', '1e-4'),
    defineUnit('squareMeter', 'm²', 1),
    defineUnit('hectare', 'ha', 1e4),
    defineUnit('squareKilometer', 'km²', 1e6),
    defineUnit('squareInch', 'in²', INCH_METERS.pow(2)),
    defineUnit('squareFoot', 'ft²', FOOT_METERS.pow(2)),
    defineUnit('squareYard', 'yd²', YARD_METERS.pow(2)),
    defineUnit('acre', 'ac', YARD_METERS.pow(2).times(4840)),
    defineUnit('squareMile', 'mi²', MILE_METERS.pow(2)),
  ],
  // In metres per hour.
  speed: [
    defineUnit('meterPerSecond', 'm/s', HOUR_SECONDS),
    defineUnit('kilometerPerHour', 'km/h', 1000),
    defineUnit('footPerSecond', 'ft/s', FOOT_METERS.times(HOUR_SECONDS)),
    defineUnit('milePerHour', 'mph', MILE_METERS),
    defineUnit('knot', 'kn', NAUTICAL_MILE_METERS),
  ],
  // In seconds.
  time: [
    defineUnit('microsecond', 'µs', '1e-6'),
    defineUnit('millisecond', 'ms', '0.001'),
    defineUnit('second', 's', 1),
    defineUnit('minute', 'min', 60),
    defineUnit('hour', 'h', HOUR_SECONDS),
    defineUnit('day', 'd', DAY_SECONDS),
    defineUnit('week', 'wk', 7 * DAY_SECONDS),
    defineUnit('month', 'mo', GREGORIAN_YEAR_SECONDS.div(12)),
    defineUnit('year', 'yr', GREGORIAN_YEAR_SECONDS),
  ],
  // In bytes.
  data: [
    defineUnit('bit', 'bit', '0.125'),
    defineUnit('kilobit', 'kbit', 1e3 / 8),
    defineUnit('megabit', 'Mbit', 1e6 / 8),
    defineUnit('gigabit', 'Gbit', 1e9 / 8),
    defineUnit('byte', 'B', 1),
    defineUnit('kilobyte', 'kB', 1e3),
    defineUnit('megabyte', 'MB', 1e6),
    defineUnit('gigabyte', 'GB', 1e9),
    defineUnit('terabyte', 'TB', 1e12),
    defineUnit('petabyte', 'PB', 1e15),
    defineUnit('kibibyte', 'KiB', ExactDecimal.pow(2, 10)),
    defineUnit('mebibyte', 'MiB', ExactDecimal.pow(2, 20)),
    defineUnit('gibibyte', 'GiB', ExactDecimal.pow(2, 30)),
    defineUnit('tebibyte', 'TiB', ExactDecimal.pow(2, 40)),
    defineUnit('pebibyte', 'PiB', ExactDecimal.pow(2, 50)),
  ],
  // In joules.
  energy: [
    defineUnit('joule', 'J', 1),
    defineUnit('kilojoule', 'kJ', 1e3),
    defineUnit('megajoule', 'MJ', 1e6),
    defineUnit('calorie', 'cal', '4.184'),
    defineUnit('kilocalorie', 'kcal', 4184),
    defineUnit('wattHour', 'Wh', HOUR_SECONDS),
    defineUnit('kilowattHour', 'kWh', 1000 * HOUR_SECONDS),
    defineUnit('britishThermalUnit', 'BTU', BTU_JOULES),
    defineUnit('footPound', 'ft·lbf', FOOT_POUND_JOULES),
    defineUnit('electronvolt', 'eV', '1.602176634e-19'),
  ],
  // In watts.
  power: [
    defineUnit('milliwatt', 'mW', '0.001'),
    defineUnit('watt', 'W', 1),
    defineUnit('kilowatt', 'kW', 1e3),
    defineUnit('megawatt', 'MW', 1e6),
    defineUnit('horsepower', 'hp', FOOT_POUND_JOULES.times(550)),
    defineUnit('metricHorsepower', 'PS', KILOGRAM_FORCE_NEWTONS.times(75)),
    defineUnit('btuPerHour', 'BTU/h', BTU_JOULES.div(HOUR_SECONDS)),
  ],
  // In pascals.
  pressure: [
    defineUnit('pascal', 'Pa', 1),
    defineUnit('hectopascal', 'hPa', 100),
    defineUnit('kilopascal', 'kPa', 1e3),
    defineUnit('megapascal', 'MPa', 1e6),
    defineUnit('millibar', 'mbar', 100),
    defineUnit('bar', 'bar', 1e5),
    defineUnit('atmosphere', 'atm', ATMOSPHERE_PASCALS),
    defineUnit('poundPerSquareInch', 'psi', POUND_FORCE_NEWTONS.div(INCH_METERS.pow(2))),
    defineUnit('millimeterOfMercury', 'mmHg', MERCURY_MILLIMETER_PASCALS),
    defineUnit('inchOfMercury', 'inHg', MERCURY_MILLIMETER_PASCALS.times('25.4')),
    defineUnit('torr', 'Torr', ATMOSPHERE_PASCALS.div(760)),
  ],
  // In arcseconds.
  angle: [
    defineUnit('degree', '°', DEGREE_ARCSECONDS),
    defineUnit('radian', 'rad', RADIAN_ARCSECONDS),
    defineUnit('milliradian', 'mrad', RADIAN_ARCSECONDS.div(1000)),
    defineUnit('gradian', 'gon', DEGREE_ARCSECONDS.times('0.9')),
    defineUnit('arcminute', '′', 60),
    defineUnit('arcsecond', '″', 1),
    defineUnit('turn', 'tr', DEGREE_ARCSECONDS.times(360)),
  ],
  // In kilometres per litre.
  fuel: [
    defineUnit('literPer100Kilometers', 'L/100 km', 100, { isReciprocal: true }),
    defineUnit('kilometerPerLiter', 'km/L', 1),
    defineUnit('milePerUsGallon', 'mpg', MILE_METERS.div(1000).div(US_GALLON_LITERS)),
    defineUnit('milePerImperialGallon', 'mpg', MILE_METERS.div(1000).div(IMPERIAL_GALLON_LITERS)),
  ],
};
