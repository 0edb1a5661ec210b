import { lazy } from 'react';
import type { ToolDefinition } from '../../shared/navigation';
import { layersLocales } from './locales';

export const layersTool: ToolDefinition = {
  id: 'layers',
  icon: 'design-layer',
  isPaid: true,
  locales: layersLocales,
  initialRoute: { name: 'Layers' },
  screens: { Layers: lazy(() => import('./ui/LayersScreen')) },
};
