export interface ThemePalette {
  background: string;
  foreground: string;
  isDark: boolean;
}

export const THEME_IDS = [
  'paper',
  'snow',
  'blossom',
  'sage',
  'sky',
  'ember',
  'night',
  'phosphor',
  'ice',
  'blueprint',
  'forest',
  'plum',
  'cocoa',
] as const;

export type ThemeId = (typeof THEME_IDS)[number];

export const THEME_PALETTES: Record<ThemeId, ThemePalette> = {
  paper: { background: '#F6F1E3', foreground: '#1F1D1A', isDark: false },
  snow: { background: '#FFFFFF', foreground: '#111111', isDark: false },
  blossom: { background: '#FFF0F1', foreground: '#47101F', isDark: false },
  sage: { background: '#EAF2E6', foreground: '#10261A', isDark: false },
  sky: { background: '#EAF3FC', foreground: '#0B1F38', isDark: false },
  ember: { background: '#0E0C09', foreground: '#FFC14D', isDark: true },
  night: { background: '#000000', foreground: '#F5F5F5', isDark: true },
  phosphor: { background: '#050A06', foreground: '#5CFF7A', isDark: true },
  ice: { background: '#04090C', foreground: '#7FE9FF', isDark: true },
  blueprint: { background: '#14304F', foreground: '#F2F7FF', isDark: true },
  forest: { background: '#0F271D', foreground: '#C4F0D4', isDark: true },
  plum: { background: '#21143A', foreground: '#EBDFFF', isDark: true },
  cocoa: { background: '#2A1C14', foreground: '#F6E9D2', isDark: true },
};

/** Screens that show the camera or a full-size photo use it in every theme. */
export const CAMERA_PALETTE: ThemePalette = {
  background: '#000000',
  foreground: '#FFFFFF',
  isDark: true,
};

/** Colours that are the same in every theme. */
export const FIXED_COLORS = {
  cameraOutline: '#FFC14D',
  cameraLabel: 'rgba(0, 0, 0, 0.82)',
  paper: '#FFFFFF',
  ink: '#000000',
  scrim: 'rgba(0, 0, 0, 0.6)',
};
