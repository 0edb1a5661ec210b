import { lazy } from 'react';
import type { ToolDefinition } from '../../shared/navigation';
import { converterLocales } from './locales';

export const converterTool: ToolDefinition = {
  id: 'converter',
  icon: 'business-product-scale',
  isPaid: false,
  locales: converterLocales,
  initialRoute: { name: 'Converter' },
  screens: {
    Converter: lazy(() => import('./ui/ConverterScreen')),
    ConverterUnits: lazy(() => import('./ui/UnitsScreen')),
  },
};
