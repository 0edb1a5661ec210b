import { lazy } from 'react';
import { searchTracks } from '../../entities/track';
import type { ToolDefinition } from '../../shared/navigation';
import { musicLocales } from './locales';

export const musicTool: ToolDefinition = {
  id: 'music',
  icon: 'music-walkman-cassette',
  isPaid: true,
  locales: musicLocales,
  initialRoute: { name: 'Music' },
  screens: {
    Music: lazy(() => import('./ui/MusicScreen')),
    MusicFolder: lazy(() => import('./ui/folders/FolderScreen')),
    MusicFolderEditor: lazy(() => import('./ui/folders/FolderEditorScreen')),
    MusicPlayer: lazy(() => import('./ui/player/PlayerScreen')),
    MusicQueue: lazy(() => import('./ui/player/QueueScreen')),
  },
  searchRecords: searchTracks,
};
