import { lazy } from 'react';
import type { ToolDefinition } from '../../shared/navigation';
import { calculatorLocales } from './locales';

export const calculatorTool: ToolDefinition = {
  id: 'calculator',
  icon: 'money-payments-accounting-calculator',
  isPaid: false,
  locales: calculatorLocales,
  initialRoute: { name: 'Calculator' },
  screens: { Calculator: lazy(() => import('./ui/CalculatorScreen')) },
};
