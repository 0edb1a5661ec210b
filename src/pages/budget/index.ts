import { lazy } from 'react';
import type { ToolDefinition } from '../../shared/navigation';
import { budgetLocales } from './locales';

export const budgetTool: ToolDefinition = {
  id: 'budget',
  icon: 'business-products-wallet-money',
  isPaid: true,
  locales: budgetLocales,
  initialRoute: { name: 'Budget' },
  screens: {
    Budget: lazy(() => import('./ui/MonthScreen')),
    BudgetYear: lazy(() => import('./ui/YearScreen')),
    BudgetCurrency: lazy(() => import('./ui/CurrencyScreen')),
  },
};
