import Papa from 'papaparse';
import { buildCsv } from './buildCsv';

function exportCategory(category, decimalSeparator = '.') {
  const entry = { month: '2027-01', type: 'out', category, amount: 123450 };
  return buildCsv([entry], 'EUR', { decimalSeparator, groupingSeparator: ' ' });
}

it.each([
  ['.', '\ufeffMonth,Type,Category,Amount,Currency\r\n2027-01,Expense,Café,1234.50,EUR\r\n'],
  [',', '\ufeffMonth;Type;Category;Amount;Currency\r\n2027-01;Expense;Café;1234,50;EUR\r\n'],
])('writes the dialect of the decimal separator "%s"', (decimalSeparator, expected) => {
  expect(exportCategory('Café', decimalSeparator)).toBe(expected);
});

it.each(['=SUM(A1)', '+1', '-1', '@A1', '=1\n+1'])('keeps the category %j as text', category => {
  expect(Papa.parse(exportCategory(category)).data[1][2]).toBe(`'${category}`);
});

it('quotes a category that contains CSV syntax', () => {
  const category = 'Food, "treats"';
  expect(Papa.parse(exportCategory(category)).data[1][2]).toBe(category);
});
