import Papa from 'papaparse';
import { getTranslate } from '../../../shared/i18n';
import { localizeSeparators, type Separators } from '../../../shared/numbers';
import { budgetLocales } from '../locales';
import { convertToDecimalText } from './amounts';
import type { BudgetEntry } from './budgetEntry';

// Excel reads a file without it in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;

/** Where the decimal separator is a comma, fields are separated by ";", as spreadsheets expect. */
export function buildCsv(
  entries: BudgetEntry[],
  currencyCode: string,
  separators: Separators,
): string {
  const t = getTranslate(budgetLocales);
  const header = [
    t('column.month'),
    t('column.type'),
    t('category'),
    t('column.amount'),
    t('currency'),
  ];
  const rows = entries.map(({ month, type, category, amount }) => [
    month,
    t(`type.${type}`),
    category,
    localizeSeparators(convertToDecimalText(amount), separators),
    currencyCode,
  ]);
  const delimiter = separators.decimalSeparator === ',' ? ';' : ',';
  const table = Papa.unparse([header, ...rows], { delimiter, escapeFormulae: FORMULA_START });
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}
