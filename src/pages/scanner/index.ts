import { lazy } from 'react';
import type { ToolDefinition } from '../../shared/navigation';
import { scannerLocales } from './locales';
import { ScannerPanel } from './ui/ScannerPanel';

export const scannerTool: ToolDefinition = {
  id: 'scanner',
  icon: 'scanner',
  isPaid: true,
  locales: scannerLocales,
  initialRoute: { name: 'ScannerCapture' },
  HomePanel: ScannerPanel,
  screens: {
    ScannerCapture: lazy(() => import('./ui/capture/CaptureScreen')),
    ScannerCrop: lazy(() => import('./ui/crop/CropScreen')),
    ScannerReview: lazy(() => import('./ui/review/ReviewScreen')),
    ScannerPages: lazy(() => import('./ui/PageOrderScreen')),
    ScannerReopen: lazy(() => import('./ui/ReopenScreen')),
  },
};
