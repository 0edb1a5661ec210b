import { lazy } from 'react';
import type { ToolDefinition } from '../../shared/navigation';
import { imagesLocales } from './locales';

export const imagesTool: ToolDefinition = {
  id: 'images',
  icon: 'photography-photo-image',
  isPaid: true,
  locales: imagesLocales,
  initialRoute: { name: 'Images' },
  screens: {
    Images: lazy(() => import('./ui/ImagesScreen')),
    ImageViewer: lazy(() => import('./ui/ImageScreen')),
  },
};
